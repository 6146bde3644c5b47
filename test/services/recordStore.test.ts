import { catalog } from '@/services/catalog';

import { createSampleValues } from '../../dev/sampleHistory';
import { MemoryStorage } from '../support/MemoryStorage';
import {
  crashDuringAction,
  createAttemptRecord,
  InterruptibleStorage,
  START_TIME,
  StudyApp,
} from '../support/studyFixtures';
import storedFormat1 from './storedFormat1.json';

const ATTEMPTS_KEY = 'slopewise:attempts:0';

const FORMAT_1_VALUES = Object.fromEntries(
  Object.entries(storedFormat1).map(([key, value]) => [key, JSON.stringify(value)]),
);

function launchFormat1(overrides = {}) {
  const storage = new InterruptibleStorage({ ...FORMAT_1_VALUES, ...overrides });
  return StudyApp.launch(storage, START_TIME, catalog);
}

async function saveAttempt(app) {
  const attempt = createAttemptRecord();
  app.store.updateHistory([attempt]);
  await app.store.saveRecords();
  return attempt;
}

test('opens every record of stored format 1', async () => {
  const { records } = await launchFormat1();
  expect(records.history.attempts).toEqual(storedFormat1[ATTEMPTS_KEY].data);
  expect(records.history.sessions).toEqual(storedFormat1['slopewise:sessions:0'].data);
  for (const type of ['flags', 'dismissals', 'presets', 'settings']) {
    expect(records[type]).toEqual(storedFormat1[`slopewise:${type}`].data);
  }
});

describe('a long history', () => {
  test('of 50,000 attempts loads from a store that refuses values over 2 MB', async () => {
    const app = await StudyApp.launch();
    app.store.updateHistory(Array.from({ length: 50_000 }, () => createAttemptRecord()));
    expect((await app.restart()).attempts).toHaveLength(50_000);
  });

  test('has only its last chunks rewritten by Submit', async () => {
    const app = await StudyApp.launch(new MemoryStorage(createSampleValues(1200, START_TIME)));
    app.startPractice();
    await app.store.saveRecords();
    const setSpy = jest.spyOn(app.storage, 'set');
    app.submitAnswer();
    await app.store.saveRecords();
    expect(setSpy.mock.calls.map(([key]) => key)).toEqual([
      'slopewise:attempts:2',
      'slopewise:sessions:2',
    ]);
  });
});

describe('unreadable data', () => {
  test.each([
    ['corrupt JSON', { [ATTEMPTS_KEY]: '{"version":1,' }],
    ['a newer format', { 'slopewise:flags': '{"version":2,"data":[]}' }],
    ['a record that fails its schema', { [ATTEMPTS_KEY]: '{"version":1,"data":[{"id":7}]}' }],
    ['a missing chunk', { 'slopewise:attempts:2': '{"version":1,"data":[]}' }],
  ])('is not overwritten in the case of %s', async (_description, overrides) => {
    const app = await launchFormat1(overrides);
    await saveAttempt(app);
    expect(app.store.getStatus()).toBe('unreadable');
    expect(Object.fromEntries(app.storage.values)).toEqual({ ...FORMAT_1_VALUES, ...overrides });
  });

  test('is merged with new answers, once, when a double-tapped retry succeeds', async () => {
    const storage = new MemoryStorage(FORMAT_1_VALUES);
    storage.failsReads = true;
    const app = await StudyApp.launch(storage, START_TIME, catalog);
    const newAttempt = await saveAttempt(app);
    storage.failsReads = false;
    await Promise.all([app.service.loadAndReconcile(), app.service.loadAndReconcile()]);
    expect((await app.restart()).attempts).toEqual([
      ...storedFormat1[ATTEMPTS_KEY].data,
      newAttempt,
    ]);
  });

  test('leaves one session active after a merge', async () => {
    let app = await StudyApp.launch();
    app.startPractice();
    app.storage.failsReads = true;
    app = await app.restart();
    app.startPractice();
    app.storage.failsReads = false;
    await app.service.loadAndReconcile();
    expect(app.records.history.sessions).toMatchObject([
      { status: 'abandoned' },
      { status: 'active' },
    ]);
  });

  test.each([
    ['a corrupt chunk', { 'slopewise:attempts:1': 'corrupt' }],
    ['an interrupted reset', { 'slopewise:settings': 'corrupt', 'slopewise:reset:progress': '' }],
  ])(
    'with %s is replaced by the new answers on "Reset local data"',
    async (_description, overrides) => {
      const app = await launchFormat1(overrides);
      const newAttempt = await saveAttempt(app);
      app.store.resetLocalData();
      expect((await app.restart()).attempts).toEqual([newAttempt]);
    },
  );
});

describe('a failed write', () => {
  test('is reported until a write succeeds', async () => {
    const app = await StudyApp.launch();
    app.storage.failsWrites = true;
    await saveAttempt(app);
    expect(app.store.getStatus()).toBe('writeFailed');
    app.storage.failsWrites = false;
    await app.store.saveRecords();
    expect(app.store.getStatus()).toBe('ready');
  });

  test('is saved with the next write of any record type', async () => {
    const app = await StudyApp.launch();
    app.storage.failsWrites = true;
    const attempt = await saveAttempt(app);
    app.storage.failsWrites = false;
    app.store.updateSettings({ decimals: 2 });
    await new Promise(setImmediate);
    expect((await StudyApp.launch(app.storage)).attempts).toEqual([attempt]);
  });
});

test('a change made during a write of the same key is saved too', async () => {
  const app = await StudyApp.launch();
  jest.spyOn(app.storage, 'set').mockImplementationOnce(async (key, value) => {
    app.store.updateHistory([createAttemptRecord()]);
    app.storage.values.set(key, value);
  });
  await saveAttempt(app);
  expect((await app.restart()).attempts).toHaveLength(2);
});

describe('"Reset progress"', () => {
  test.each([1, 2, 3, 4, 5, 6])(
    'keeps only presets and settings after a crash at write %d',
    async (writeCount) => {
      const app = await launchFormat1();
      const relaunchedApp = await crashDuringAction(app, writeCount, () =>
        app.store.resetProgress(),
      );
      expect(relaunchedApp.attempts).toEqual([]);
      expect(await app.storage.list()).toEqual(['slopewise:presets', 'slopewise:settings']);
    },
  );

  test('keeps an answer given while the reset could not be written', async () => {
    const app = await launchFormat1();
    app.storage.failsWrites = true;
    app.store.resetProgress();
    const attempt = await saveAttempt(app);
    app.storage.failsWrites = false;
    expect((await app.restart()).attempts).toEqual([attempt]);
  });
});

test('"Delete presets" removes only the presets key', async () => {
  const app = await launchFormat1();
  app.store.deletePresets();
  await app.store.saveRecords();
  const expectedKeys = Object.keys(storedFormat1).filter((key) => key !== 'slopewise:presets');
  expect(await app.storage.list()).toEqual(expectedKeys);
});
