import { z } from 'zod';

import type { Records } from '@/study/records/records';
import {
  attemptSchema,
  dismissalSchema,
  flagSchema,
  presetSchema,
  sessionSchema,
  settingsSchema,
} from '@/study/records/recordSchemas';
import { StudyHistory } from '@/study/records/StudyHistory';

import type { KeyValueStorage } from '../storage';
import {
  CHUNK_SIZES,
  FORMAT_VERSION,
  getEntryKey,
  getResetMarkerKey,
  isKeyInScope,
  isKeyOfType,
  RESET_SCOPES,
  type ChunkedType,
  type ResetScope,
  type StorageEntry,
} from './storedFormat';

type StoredValues = Map<string, string | null>;

export interface StoredRecords {
  records: Records;
  /** Resets that were interrupted. `records` already leaves out what they delete. */
  pendingResets: ResetScope[];
}

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

function parseEntry<Data>(
  values: StoredValues,
  entry: StorageEntry,
  schema: z.ZodType<Data>,
): Data | undefined {
  const json = values.get(getEntryKey(entry));
  if (typeof json !== 'string') {
    return undefined;
  }
  return schema.parse(envelopeSchema.parse(JSON.parse(json)).data);
}

function parseChunks<Item>(
  values: StoredValues,
  type: ChunkedType,
  itemSchema: z.ZodType<Item>,
): Item[] {
  const chunkSchema = itemSchema.array().max(CHUNK_SIZES[type]);
  const chunkCount = [...values.keys()].filter((key) => isKeyOfType(key, type)).length;
  const items: Item[] = [];
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    const chunk = parseEntry(values, { type, chunkIndex }, chunkSchema);
    // A record's index decides its key, so after a gap a write would overwrite other records.
    if (chunk === undefined || items.length !== chunkIndex * CHUNK_SIZES[type]) {
      throw new Error(`Stored ${type} have a gap at chunkIndex ${chunkIndex}`);
    }
    items.push(...chunk);
  }
  return items;
}

function parseRecords(values: StoredValues): Records {
  const history = new StudyHistory();
  parseChunks(values, 'attempts', attemptSchema).forEach((attempt) => history.addAttempt(attempt));
  parseChunks(values, 'sessions', sessionSchema).forEach((session) => history.putSession(session));
  return {
    history,
    flags: parseEntry(values, { type: 'flags' }, flagSchema.array()) ?? [],
    dismissals: parseEntry(values, { type: 'dismissals' }, dismissalSchema.array()) ?? [],
    presets: parseEntry(values, { type: 'presets' }, presetSchema.array()) ?? [],
    settings: parseEntry(values, { type: 'settings' }, settingsSchema.partial()) ?? {},
  };
}

/** Rejects if any value cannot be read, fails its schema or has another format version. */
export async function readRecords(storage: KeyValueStorage): Promise<StoredRecords> {
  const keys = await storage.list();
  const pendingResets = RESET_SCOPES.filter((scope) => keys.includes(getResetMarkerKey(scope)));
  const recordKeys = keys
    .filter((key) => isKeyInScope(key, 'all'))
    .filter((key) => !pendingResets.some((scope) => isKeyInScope(key, scope)));
  const pairs = await Promise.all(
    recordKeys.map(async (key) => [key, await storage.get(key)] as const),
  );
  return { records: parseRecords(new Map(pairs)), pendingResets };
}
