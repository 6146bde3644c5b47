import type { ActionsControl } from '../model/controls';
import { setData, setValues, type State } from '../model/state';

export interface Example<Data> {
  label: string;
  expr?: string;
  values?: Record<string, number>;
  data?: Partial<Data>;
}

export function buildExampleControl<Data>(
  state: State<Data>,
  examples: Example<Data>[],
): ActionsControl<Data> {
  return {
    kind: 'actions',
    label: 'Examples',
    actions: examples.map(({ label, expr = state.expr, values = {}, data = {} }) => ({
      label,
      apply: () => setData(setValues({ ...state, expr }, values), data),
    })),
  };
}

export function listDataExamples<Data>(
  dataByLabel: Record<string, Partial<Data>>,
): Example<Data>[] {
  return Object.entries(dataByLabel).map(([label, data]) => ({ label, data }));
}
