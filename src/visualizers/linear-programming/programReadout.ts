import type { LinearProgram } from '@/math/optimize/linearProgram';

import type { ReadoutFigure, ReadoutMessage } from '../model/readout';

export function buildOptimumFigure({ sense }: LinearProgram, value: number | null): ReadoutFigure {
  return {
    label: sense === 'max' ? 'Maximum z' : 'Minimum z',
    value: value ?? 'none',
    color: 'yellow',
  };
}

/** Names every case in one title, and explains the first. */
export function combineMessages(messages: ReadoutMessage[]): ReadoutMessage | undefined {
  const titles = messages.map(({ title }, index) => (index === 0 ? title : title.toLowerCase()));
  return messages.length > 0 ? { ...messages[0], title: titles.join(', ') } : undefined;
}
