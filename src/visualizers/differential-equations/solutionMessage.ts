import { formatCompact } from '@/math/formatNumber';
import type { SolutionValue } from '@/math/ode/evaluateSolution';
import { roundToStep } from '@/math/scalars';

import type { ReadoutMessage, ReadoutValue } from '../model/readout';

const END_POINT_RESOLUTION = 1e-5;
/** With these, y may exist but is not known, so it must not read "undefined". */
const UNKNOWN_STATUSES: SolutionValue['status'][] = [
  'levelsOff',
  'notUnique',
  'overflow',
  'unreliable',
];

export function formatSolutionValue({ status, y }: SolutionValue): ReadoutValue {
  if (UNKNOWN_STATUSES.includes(status)) {
    return '–';
  }
  return status === 'estimate' ? ['≈ ', y] : y;
}

export function getSolutionMessage({ status, lastX }: SolutionValue): ReadoutMessage | undefined {
  const endText = formatCompact(roundToStep(lastX, END_POINT_RESOLUTION), 4);
  switch (status) {
    case 'undefinedStart':
      return { tone: 'warning', title: 'No slope here', detail: 'f is undefined at the start.' };
    case 'singular':
      return {
        tone: 'warning',
        title: 'Solution ends',
        detail: `Near x = ${endText} its slope becomes infinite or undefined.`,
      };
    case 'staysLevel':
      return {
        tone: 'info',
        title: 'Levels off',
        detail: `Near x = ${endText} its slope reaches 0, and y stays constant.`,
      };
    case 'levelsOff':
      return {
        tone: 'info',
        title: 'Levels off',
        detail: `Near x = ${endText} its slope reaches 0, and y can stay constant.`,
      };
    case 'notUnique':
      return {
        tone: 'warning',
        title: 'Not unique',
        detail: `Solutions branch at x = ${endText}.`,
      };
    case 'overflow':
      return { tone: 'warning', title: 'Too large', detail: 'The computed values pass 10¹⁰⁰.' };
    case 'unreliable':
      return {
        tone: 'warning',
        title: 'No reliable value',
        detail: 'The equation is too stiff or sensitive to follow this far.',
      };
    default:
      return undefined;
  }
}
