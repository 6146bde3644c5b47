import { catchInputError, InputError } from '@/math/InputError';
import { formatCompact } from '@/math/formatNumber';
import { stateOverrideSchema, type VisualizerInfo } from '@/study/content/visualizerSchema';

import type { AnyProblem, AnyState, ValueLimit, Visualizer } from './visualizer';

export const MAX_MAGNITUDE = 1e6;
const MIN_MAGNITUDE = 1e-30;

const UNREADABLE_MESSAGE = 'These settings could not be read';
const STEP_LIMIT: ValueLimit = { min: 0, isInteger: true };

/** Bounds every number in a state, so that no visualizer overflows or underflows on its inputs. */
function checkMagnitudes(node: unknown): void {
  if (typeof node === 'object' && node !== null) {
    Object.values(node).forEach(checkMagnitudes);
  } else if (typeof node === 'number' && !(Math.abs(node) <= MAX_MAGNITUDE)) {
    throw new InputError('Use numbers no larger than a million');
  } else if (typeof node === 'number' && node !== 0 && Math.abs(node) < MIN_MAGNITUDE) {
    throw new InputError('Use 0, or numbers no smaller than 10⁻³⁰');
  }
}

function checkValue(label: string, value: number, { min, max, isInteger }: ValueLimit): void {
  if (isInteger && !Number.isInteger(value)) {
    throw new InputError(`${label} must be a whole number`);
  }
  if (min !== undefined && value < min) {
    throw new InputError(`${label} must be at least ${formatCompact(min, 6)}`);
  }
  if (max !== undefined && value > max) {
    throw new InputError(`${label} must be at most ${formatCompact(max, 6)}`);
  }
}

function checkValues(visualizer: Visualizer, info: VisualizerInfo, state: AnyState): void {
  for (const [key, value] of Object.entries(state.values)) {
    const param = info.params.find((candidate) => candidate.key === key);
    if (key === 'step') {
      checkValue('The step', value, STEP_LIMIT);
    } else if (param) {
      checkValue(param.label, value, visualizer.valueLimits?.[key] ?? {});
    } else {
      throw new InputError(UNREADABLE_MESSAGE);
    }
  }
}

function parseData(visualizer: Visualizer, data: unknown): unknown {
  if (!visualizer.data) {
    return {};
  }
  // A message set in the schema takes precedence over this one.
  const result = visualizer.data.schema.safeParse(data, { error: () => UNREADABLE_MESSAGE });
  if (!result.success) {
    throw new InputError(result.error.issues[0].message);
  }
  return result.data;
}

function selectPrepareInput(visualizer: Visualizer, state: AnyState): AnyState {
  const entries = (visualizer.preparedValueKeys ?? []).map((key) => [key, state.values[key]]);
  return { values: Object.fromEntries(entries), expr: state.expr, data: state.data };
}

/** Validates and prepares `candidate`, reusing `previous.prepared` where it still applies. */
export function loadProblem(
  visualizer: Visualizer,
  info: VisualizerInfo,
  candidate: AnyState,
  previous?: AnyProblem,
): AnyProblem {
  const state = { ...candidate, data: parseData(visualizer, candidate.data) };
  checkValues(visualizer, info, state);
  checkMagnitudes(state);
  const input = selectPrepareInput(visualizer, state);
  if (
    previous &&
    JSON.stringify(selectPrepareInput(visualizer, previous.state)) === JSON.stringify(input)
  ) {
    return { state, prepared: previous.prepared };
  }
  return { state, prepared: visualizer.prepare(input) };
}

/** Fills what `override` omits from the defaults. Throws an InputError if it is malformed. */
export function resolveState(
  visualizer: Visualizer,
  info: VisualizerInfo,
  override: unknown,
): AnyState {
  const result = stateOverrideSchema.safeParse(override);
  if (!result.success) {
    throw new InputError(UNREADABLE_MESSAGE);
  }
  const defaultValues = Object.fromEntries(info.params.map((param) => [param.key, param.default]));
  return {
    values: { ...defaultValues, ...result.data.values },
    expr: result.data.expr ?? info.defaultExpr ?? '',
    data: { ...(visualizer.data?.defaults ?? {}), ...result.data.data },
  };
}

function parseStateJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new InputError(UNREADABLE_MESSAGE);
  }
}

/** Loads the state in an address. An invalid state gives the defaults and a notice. */
export function loadLinkedProblem(
  visualizer: Visualizer,
  info: VisualizerInfo,
  stateJson = '{}',
): { problem: AnyProblem; notice: string | null } {
  function loadOverride(override: unknown): AnyProblem {
    return loadProblem(visualizer, info, resolveState(visualizer, info, override));
  }
  const result = catchInputError(() => loadOverride(parseStateJson(stateJson)));
  if (result.ok) {
    return { problem: result.value, notice: null };
  }
  return { problem: loadOverride({}), notice: `${result.message}. Showing the defaults.` };
}
