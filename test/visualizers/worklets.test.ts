import { transformSync } from '@babel/core';
import { runInNewContext } from 'node:vm';

import { drawPanels } from '@/components/visualizer/render/drawPanels';
import { dragTarget, findTarget, listHandleTargets, zoomScene } from '@/visualizers/model/pointer';
import {
  buildPictures,
  interpolateView,
  listViews,
  selectWorklets,
} from '@/visualizers/model/scene';
import { listVisualizers } from '@/visualizers/registry';

import { createCountingSkia } from './support/countingSkia';
import {
  listExtremeStates,
  listShippedStates,
  openVisualizer,
  PHONE_CANVAS,
} from './support/openVisualizer';
import { copyToUiThread } from './support/workletCheck';

const DRAG_PIXEL = { x: 150, y: 120 };

describe.each(listVisualizers().map(({ id, panels }) => [id, panels]))(
  'visualizer %s',
  (id, panels) => {
    let ui;

    beforeAll(() => {
      const engine = {
        buildPictures,
        listViews,
        interpolateView,
        findTarget,
        dragTarget,
        zoomScene,
        drawPanels,
      };
      ui = copyToUiThread({ ...engine, panels: panels.map(selectWorklets) });
    });

    test('draws the same picture on the UI thread', () => {
      for (const { state } of [...listShippedStates(id), ...listExtremeStates(id)]) {
        const opened = openVisualizer(id, state);
        const scene = copyToUiThread(opened.scene);
        const { canvas, kit, getCallCount } = createCountingSkia({});

        const pictures = ui.buildPictures(
          ui.panels,
          scene,
          ui.listViews(ui.panels, scene, PHONE_CANVAS),
        );
        ui.drawPanels(canvas, kit, pictures, null);

        expect(JSON.stringify(pictures)).toBe(JSON.stringify(opened.pictures));
        expect(getCallCount()).toBeGreaterThan(0);
      }
    });

    test('moves each handle to the same state on the UI thread', () => {
      const { scene } = openVisualizer(id);
      for (const target of listHandleTargets(panels, scene, PHONE_CANVAS)) {
        const expected = dragTarget(panels, scene, target, DRAG_PIXEL);
        expect(ui.dragTarget(ui.panels, scene, target, DRAG_PIXEL).state).toEqual(expected.state);
      }
    });
  },
);

describe('the worklet check', () => {
  const HELPER = `function double(x) { 'worklet'; return 2 * x; }`;
  const ENTRY = `function run(x) { 'worklet'; return x > 0 ? double(x) : 0; }`;

  function compileWorklet(source) {
    const { code } = transformSync(`${source}; exports.run = run;`, {
      filename: __filename,
      configFile: false,
      presets: ['babel-preset-expo'],
      caller: { name: 'metro', platform: 'android', engine: 'hermes' },
    });
    const context = { exports: {}, global: globalThis };
    runInNewContext(code, context);
    return context.exports.run;
  }

  test('passes a sound worklet', () => {
    expect(copyToUiThread(compileWorklet(HELPER + ENTRY))(4)).toBe(8);
  });

  test.each([
    [
      'a removed directive',
      HELPER.replace(`'worklet';`, '') + ENTRY,
      /without the 'worklet' directive/,
    ],
    ['a use before definition', ENTRY + HELPER, /before it is defined|before initialization/],
    [
      'a default parameter that captures',
      `const SIZE = 3; function run(x = SIZE) { 'worklet'; return x; }`,
      /uses SIZE/,
    ],
    [
      'a table of built-in functions',
      `const TABLE = { sin: Math.sin }; function run(x) { 'worklet'; return TABLE.sin(x); }`,
      /without the 'worklet' directive/,
    ],
    [
      'a class instance',
      `class Box {} const box = new Box(); function run() { 'worklet'; return box; }`,
      /not plain data/,
    ],
  ])('fails on %s', (_description, source, expectedError) => {
    expect(() => copyToUiThread(compileWorklet(source))).toThrow(expectedError);
  });
});
