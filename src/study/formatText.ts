import { secondsInHour, secondsInMinute } from 'date-fns/constants';

/** `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins `items` as in "A, B and D". Hermes has no Intl.ListFormat. */
export function formatList(items: string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function formatPercent(ratio: number): string {
  return `${Math.round(ratio * 100)}%`;
}

/** Penalties make thirds of a mark, which GATE prints to two decimal places. */
export function formatMarks(marks: number): string {
  return String(Number(marks.toFixed(2))).replace('-', '−');
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats a duration as "4:05" or "1:04:05". */
export function formatClock(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutes = Math.floor((totalSeconds % secondsInHour) / secondsInMinute);
  const seconds = padToTwoDigits(totalSeconds % secondsInMinute);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatMinutes(totalSeconds: number): string {
  return `${Math.round(totalSeconds / secondsInMinute)} min`;
}

export function joinDetails(...details: string[]): string {
  return details.join(' · ');
}
