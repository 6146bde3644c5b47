import type { Dismissal, Flag, Preset, Settings } from './recordSchemas';
import { StudyHistory } from './StudyHistory';

/** The record types that stay small, and are replaced whole on each change. */
export interface SmallRecords {
  flags: Flag[];
  dismissals: Dismissal[];
  presets: Preset[];
  /** Only the settings that have been changed. */
  settings: Partial<Settings>;
}

export interface Records extends SmallRecords {
  history: StudyHistory;
}

export function createEmptyRecords(): Records {
  return { history: new StudyHistory(), flags: [], dismissals: [], presets: [], settings: {} };
}

function mergeByKey<Item>(older: Item[], newer: Item[], key: keyof Item): Item[] {
  const itemByKey = new Map([...older, ...newer].map((item) => [item[key], item]));
  return [...itemByKey.values()];
}

/** Where both hold a record with the same id, the one in `newer` is kept. */
export function mergeRecords(older: Records, newer: Records): Records {
  const history = new StudyHistory();
  for (const attempt of mergeByKey(older.history.attempts, newer.history.attempts, 'id')) {
    history.addAttempt(attempt);
  }
  for (const session of mergeByKey(older.history.sessions, newer.history.sessions, 'id')) {
    history.putSession(session);
  }
  return {
    history,
    flags: mergeByKey(older.flags, newer.flags, 'questionId'),
    dismissals: mergeByKey(older.dismissals, newer.dismissals, 'questionId'),
    presets: mergeByKey(older.presets, newer.presets, 'id'),
    settings: { ...older.settings, ...newer.settings },
  };
}
