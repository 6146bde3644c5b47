import { z } from 'zod';

import { formatCompact } from '@/math/formatNumber';
import { getRoundStep, roundToStep } from '@/math/scalars';
import {
  getCentralInterval,
  type Distribution,
  type Interval,
} from '@/math/statistics/distribution';

import type { Control, SliderRange } from '../model/controls';
import type { Handle, Mark } from '../model/marks';
import { setValues, type State } from '../model/state';
import type { View } from '../model/view';
import { buildChoiceControl } from '../parts/controlBuilders';
import { getReachableX } from '../parts/graphHandles';
import { clampMagnitude } from '../parts/snapping';

export const eventSchema = z.enum(['atMost', 'between', 'atLeast']);

/** The event is X ≤ x2, x1 ≤ X ≤ x2 or X ≥ x1, where x1 and x2 are keys of `state.values`. */
interface EventData {
  event: z.infer<typeof eventSchema>;
}

const EVENT_LABELS = { atMost: 'At most', between: 'Between', atLeast: 'At least' };
const BOUND_KEYS = { atMost: ['x2'], between: ['x1', 'x2'], atLeast: ['x1'] };
const BOUND_LABELS: Record<string, string> = { x1: 'Lower bound', x2: 'Upper bound' };
const BOUND_DIGITS = 6;
const STEPS_PER_DEVIATION = 10;
const HANDLE_TOP_OFFSET_PX = 44;

export function getEventInterval({ values, data }: State<EventData>): Interval {
  'worklet';
  switch (data.event) {
    case 'atMost':
      return { start: -Infinity, end: values.x2 };
    case 'atLeast':
      return { start: values.x1, end: Infinity };
    case 'between':
      return { start: Math.min(values.x1, values.x2), end: Math.max(values.x1, values.x2) };
  }
}

export function listEventBounds(state: State<EventData>): number[] {
  'worklet';
  const { start, end } = getEventInterval(state);
  return start === end ? [start] : [start, end].filter(Number.isFinite);
}

export function formatBound(bound: number): string {
  'worklet';
  return formatCompact(bound, BOUND_DIGITS);
}

export function formatEvent(state: State<EventData>, variableName: string): string {
  'worklet';
  const { start, end } = getEventInterval(state);
  if (start === end) {
    return `${variableName} = ${formatBound(start)}`;
  }
  if (end === Infinity) {
    return `${variableName} ≥ ${formatBound(start)}`;
  }
  const upperCondition = `${variableName} ≤ ${formatBound(end)}`;
  return start === -Infinity ? upperCondition : `${formatBound(start)} ≤ ${upperCondition}`;
}

/** Moves the bounds to round values about one standard deviation either side of the mean. */
export function centerEventBounds<Data>(
  state: State<Data>,
  distribution: Distribution,
): State<Data> {
  const { start, end } = getCentralInterval(distribution, 1);
  const step =
    distribution.kind === 'discrete'
      ? 1
      : getRoundStep(Math.sqrt(distribution.variance) / STEPS_PER_DEVIATION);
  return setValues(state, {
    x1: clampMagnitude(roundToStep(start, step)),
    x2: clampMagnitude(roundToStep(end, step)),
  });
}

export function listEventControls<Data extends EventData>(
  state: State<Data>,
  range: SliderRange,
): Control<Data>[] {
  const sliders = BOUND_KEYS[state.data.event].map((key): Control<Data> => ({
    kind: 'param',
    key,
    color: 'accent',
    ...range,
  }));
  return [...sliders, buildChoiceControl(state, 'event', 'Event', EVENT_LABELS)];
}

function getHandleY(view: View): number {
  'worklet';
  return view.yMax - HANDLE_TOP_OFFSET_PX / view.yScale;
}

/** The handle of a bound that is out of view stays at the frame, where it can be dragged back. */
export function listEventHandles({ state }: { state: State<EventData> }, view: View): Handle[] {
  'worklet';
  return BOUND_KEYS[state.data.event].map((key) => ({
    id: key,
    label: BOUND_LABELS[key],
    x: getReachableX(state.values[key], view),
    y: getHandleY(view),
    color: 'accent',
  }));
}

export function buildBoundLines(state: State<EventData>, view: View): Mark {
  'worklet';
  const visibleBounds = listEventBounds(state).filter((x) => x >= view.xMin && x <= view.xMax);
  const pieces = visibleBounds.map((x) => [x, 0, x, getHandleY(view)]);
  return { kind: 'curve', pieces, color: 'accent', width: 1.5 };
}
