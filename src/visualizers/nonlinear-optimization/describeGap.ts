import type { ReadoutMessage } from '../model/readout';
import { composeSentence } from '../parts/composeSentence';

/** Says why f has no value at `x`. `consequence` is a sentence, and follows a true break. */
export function describeGap(
  { x, isOverflow }: { x: number; isOverflow: boolean },
  consequence: string,
): ReadoutMessage {
  if (isOverflow) {
    const detail = composeSentence`f cannot be worked out at x = ${x}. Narrow the interval.`;
    return { tone: 'warning', title: 'Numbers too large', detail };
  }
  const detail = composeSentence`f has no finite value at x = ${x}. ${consequence}`;
  return { tone: 'warning', title: 'A break in the graph', detail };
}
