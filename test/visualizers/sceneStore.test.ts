import { catalog } from '@/services/catalog';
import { SceneStore } from '@/visualizers/model/SceneStore';
import { setValues } from '@/visualizers/model/state';
import { findVisualizer, listVisualizers } from '@/visualizers/registry';

function createStore(id, stateJson) {
  return new SceneStore(findVisualizer(id), catalog.visualizerById.get(id), stateJson);
}

test.each([
  '{',
  'null',
  '[]',
  '{"values":{"a":"1"}}',
  '{"values":{"unknown":1}}',
  '{"data":3}',
  '{"values":{"step":-1}}',
])('the address state %s gives every visualizer its defaults and a notice', (stateJson) => {
  for (const { id } of listVisualizers()) {
    const snapshot = createStore(id, stateJson).getSnapshot();
    expect(snapshot.notice).toContain('Showing the defaults');
    expect(snapshot.state).toEqual(createStore(id).getSnapshot().state);
  }
});

test('a malformed preset gives the defaults and a notice that names the cause', () => {
  const store = createStore('function-plot', '{"expr":"x"}');
  store.loadOverride({ expr: 'sin(x' });
  expect(store.getSnapshot().notice).toBe('Missing ")" after "sin(x". Showing the defaults.');
  expect(store.getSnapshot().state.expr).toBe('a·sin(bx)');
});

test("a linked value outside its slider's range is kept, and the view follows it", () => {
  const { state, fits } = createStore('function-plot', '{"values":{"x0":123.456}}').getSnapshot();
  expect(state.values.x0).toBe(123.456);
  expect(fits[0].xMin).toBeGreaterThan(100);
});

test('an invalid edit returns its message and keeps the last state', () => {
  const store = createStore('function-plot');
  const { state } = store.getSnapshot();
  expect(store.applyEdit(() => setValues(state, { a: 2e6 }))).toBe(
    'Use numbers no larger than a million',
  );
  expect(store.getSnapshot().state).toBe(state);
});

describe('during a drag', () => {
  function sendDrag(store, b, isDragging) {
    const { state, zoomedBounds } = store.getSnapshot();
    store.receiveDrag({ state: setValues(state, { b }), zoomedBounds, isDragging });
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('a burst of updates reaches listeners once, with the latest value', () => {
    const store = createStore('function-plot');
    const listener = jest.fn();
    store.subscribe(listener);
    [1.1, 1.2, 1.3].forEach((b) => sendDrag(store, b, true));
    jest.runAllTimers();
    expect(listener).toHaveBeenCalledTimes(1);
    expect(store.getSnapshot().state.values.b).toBe(1.3);
  });

  test('the final value is not overwritten by a throttled one', () => {
    const store = createStore('function-plot');
    sendDrag(store, 2, true);
    sendDrag(store, 3, false);
    jest.runAllTimers();
    expect(store.getSnapshot().state.values.b).toBe(3);
  });
});
