import { interpolateValue, roundToStep } from '@/math/scalars';
import { listFields, resolveControls } from '@/visualizers/model/fields';
import { dragTarget, findTarget, listHandleTargets, tapTarget } from '@/visualizers/model/pointer';
import { setAtPath, setValues } from '@/visualizers/model/state';

import { PHONE_CANVAS } from './openVisualizer';

const TYPED_NUMBERS = [
  '0',
  '1',
  '-1',
  '2',
  '3',
  '7',
  '0.5',
  '-2.5',
  '1/3',
  '40',
  '1e-6',
  '1e6',
  '-1e6',
];

/** "@" stands for the field's first variable. */
const TYPED_EXPRESSIONS = [
  '0',
  '3',
  '@',
  '1/@',
  'tan(@)',
  'sqrt(@)',
  'ln(-1-@^2)',
  'exp(@^4)',
  'abs(@)/@',
  'sin(1/@)',
];

function listTypedTexts({ keypad }) {
  if (keypad.kind === 'expression') {
    return TYPED_EXPRESSIONS.map((text) => text.replaceAll('@', keypad.variables[0]));
  }
  return keypad.kind === 'number' ? TYPED_NUMBERS : keypad.rows.flat();
}

function listControlEdits(control, state, random) {
  const fields = listFields(control, state, false);
  const rowActions = (control.rows ?? []).flatMap((row) => [row.remove, ...row.cells]);
  const actions = [...(control.actions ?? []), ...rowActions].filter((action) => action?.apply);
  const edits = [];
  if (fields.length > 0) {
    const field = random.pickItem(fields);
    edits.push({
      mayBeRefused: true,
      apply: () => field.apply(random.pickItem(listTypedTexts(field))),
    });
  }
  if (actions.length > 0) {
    edits.push({ mayBeRefused: true, apply: random.pickItem(actions).apply });
  }
  if (control.kind === 'choice') {
    edits.push({
      mayBeRefused: true,
      apply: () => control.select(random.pickItem(control.options).value),
    });
  }
  if (control.kind === 'slider') {
    const value = roundToStep(
      interpolateValue(control.min, control.max, random.getFraction()),
      control.step,
    );
    edits.push({ mayBeRefused: true, apply: () => setAtPath(state, control.path, value) });
  }
  return edits;
}

function listCanvasEdits({ panels }, scene, random) {
  const pixel = {
    x: random.getFraction() * PHONE_CANVAS.width,
    y: random.getFraction() * PHONE_CANVAS.height,
  };
  const target = random.pickItem([
    ...listHandleTargets(panels, scene, PHONE_CANVAS),
    findTarget(panels, scene, PHONE_CANVAS, pixel),
  ]);
  return [
    { mayBeRefused: false, apply: () => dragTarget(panels, scene, target, pixel).state },
    { mayBeRefused: true, apply: () => tapTarget(panels, scene, target) },
  ];
}

/** Picks one thing that a learner could do next. A drag may never lead to a refused state. */
export function pickLearnerEdit({ visualizer, info, scene, readout }, random) {
  const controls = resolveControls(visualizer, info, scene);
  const step = Math.floor(random.getFraction() * (readout.steps?.length ?? 0));
  return random.pickItem([
    ...controls.flatMap((control) => listControlEdits(control, scene.state, random)),
    ...listCanvasEdits(visualizer, scene, random),
    { mayBeRefused: false, apply: () => setValues(scene.state, { step }) },
  ]);
}
