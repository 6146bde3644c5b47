/** The state of a visualizer whose sliders and expression say everything. */
export type NoData = Record<string, never>;

/** Immutable, JSON-serializable state. Angles are in radians. */
export interface State<Data = NoData> {
  values: Record<string, number>;
  /** Empty when the visualizer takes no expression. */
  expr: string;
  data: Data;
}

/** Keys from the root of a State, such as `['data', 'constraints', 0, 'limit']`. */
export type StatePath = readonly (string | number)[];

type Container = Record<string | number, unknown>;

export function getAtPath(root: unknown, path: StatePath): unknown {
  'worklet';
  return path.reduce((node, key) => (node as Container | undefined)?.[key], root);
}

/** Returns a copy of `root` with `value` at `path`. */
export function setAtPath<Root>(root: Root, path: StatePath, value: unknown): Root {
  'worklet';
  const key = path[0];
  const copy = (Array.isArray(root) ? root.slice() : { ...root }) as Container;
  copy[key] = path.length === 1 ? value : setAtPath(copy[key], path.slice(1), value);
  return copy as Root;
}

export function setValues<Data>(state: State<Data>, values: Record<string, number>): State<Data> {
  'worklet';
  return { ...state, values: { ...state.values, ...values } };
}

export function setData<Data>(state: State<Data>, data: Partial<Data>): State<Data> {
  'worklet';
  return { ...state, data: { ...state.data, ...data } };
}

/** The step player's position. A state without `values.step` shows the last step. */
export function getStepIndex(state: State<unknown>, stepCount: number): number {
  'worklet';
  const lastIndex = Math.max(0, stepCount - 1);
  return Math.min(state.values.step ?? lastIndex, lastIndex);
}

export function clearStep<Data>(state: State<Data>): State<Data> {
  const values = { ...state.values };
  delete values.step;
  return { ...state, values };
}
