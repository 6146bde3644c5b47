import { catchInputError } from '@/math/InputError';
import { catalog } from '@/services/catalog';
import { resolveControls } from '@/visualizers/model/fields';
import { listHandleTargets, zoomScene } from '@/visualizers/model/pointer';
import { buildPictures, listViews } from '@/visualizers/model/scene';
import { setAtPath, setValues } from '@/visualizers/model/state';
import { listVisualizers } from '@/visualizers/registry';

import { createSeededRandom } from '../support/seededRandom';
import { loadCanvasFont } from './support/canvasFont';
import { pickLearnerEdit } from './support/learnerEdits';
import {
  listExtremeStates,
  listShippedStates,
  openVisualizer,
  PHONE_CANVAS,
  SMALL_CANVAS,
} from './support/openVisualizer';
import { findSceneFaults, findTextLayoutFaults } from './support/sceneFaults';

const WALK_COUNT = 6;
const EDITS_PER_WALK = 15;

let font;

beforeAll(async () => {
  font = await loadCanvasFont();
});

function expectSoundScene(opened) {
  const faults = findSceneFaults(opened).slice(0, 3);
  expect(faults.map((fault) => `${fault} in ${JSON.stringify(opened.scene.state)}`)).toEqual([]);
}

test('the canvas font has every canvas glyph', () => {
  expect(font.missingGlyphs).toEqual([]);
});

test('the registry and the content pack list the same visualizers', () => {
  const registeredIds = listVisualizers()
    .map(({ id }) => id)
    .sort();
  expect(registeredIds).toEqual(catalog.visualizers.map(({ id }) => id).sort());
});

describe.each(listVisualizers().map(({ id, panels }) => [id, panels]))(
  'visualizer %s',
  (id, panels) => {
    test('belongs to a topic and has its defaults within range', () => {
      const { topicId, params } = catalog.visualizerById.get(id);
      expect(catalog.topicById.has(topicId)).toBe(true);
      expect(
        params.filter((param) => param.default < param.min || param.default > param.max),
      ).toEqual([]);
    });

    test('has something to drag or tap in view', () => {
      expect(listHandleTargets(panels, openVisualizer(id).scene, SMALL_CANVAS)).not.toEqual([]);
    });

    test('draws its shipped and extreme states', () => {
      for (const { state } of [...listShippedStates(id), ...listExtremeStates(id)]) {
        expectSoundScene(openVisualizer(id, state));
      }
    });

    test('keeps text apart and in the frame', () => {
      const faults = listShippedStates(id).flatMap(({ name, state }) => {
        const pictures = [SMALL_CANVAS, PHONE_CANVAS].flatMap(
          (size) => openVisualizer(id, state, size).pictures,
        );
        const layoutFaults = pictures.flatMap((picture) =>
          findTextLayoutFaults(picture, font.glyphWidths),
        );
        return layoutFaults.map((fault) => `${name}: ${fault}`);
      });
      expect(faults).toEqual([]);
    });

    test('draws every slider extreme, choice and step', () => {
      const { visualizer, info, scene, readout } = openVisualizer(id);
      const controls = resolveControls(visualizer, info, scene);
      const sliders = controls.filter((control) => control.kind === 'slider');
      const choices = controls.filter((control) => control.kind === 'choice');
      const states = [
        scene.state,
        ...sliders.flatMap(({ path, min, max }) =>
          [min, max].map((value) => setAtPath(scene.state, path, value)),
        ),
        ...choices.flatMap(({ options, select }) => options.map(({ value }) => select(value))),
        ...(readout.steps ?? []).map((_, step) => setValues(scene.state, { step })),
      ];
      states.forEach((state) => expectSoundScene(openVisualizer(id, state)));
    });

    test.each([0.001, 1000])('draws when zoomed by a factor of %d', (factor) => {
      const opened = openVisualizer(id);
      let zoomed = opened.scene;
      for (const { view } of opened.pictures) {
        const center = { x: view.left + view.width / 2, y: view.top + view.height / 2 };
        zoomed = zoomScene(panels, zoomed, PHONE_CANVAS, center, factor);
      }
      expectSoundScene({
        ...opened,
        pictures: buildPictures(panels, zoomed, listViews(panels, zoomed, PHONE_CANVAS)),
      });
    });

    test('survives seeded random edits', () => {
      const random = createSeededRandom(id);
      for (let walk = 0; walk < WALK_COUNT; walk += 1) {
        let opened = openVisualizer(id, random.pickItem(listShippedStates(id)).state);
        for (let editIndex = 0; editIndex < EDITS_PER_WALK; editIndex += 1) {
          const edit = pickLearnerEdit(opened, random);
          const result = catchInputError(() => openVisualizer(id, edit.apply()));
          if (result.ok) {
            opened = result.value;
            expectSoundScene(opened);
          } else if (!edit.mayBeRefused) {
            throw new Error(
              `A drag was refused with "${result.message}" in ${JSON.stringify(edit.apply())}`,
            );
          }
        }
      }
    });
  },
);
