import type { Records, SmallRecords } from '@/study/records/records';

export const FORMAT_VERSION = 1;

/** Records per key. Android cannot read back a value over about 2 MB. */
export const CHUNK_SIZES = { attempts: 500, sessions: 50 } as const;

export type ChunkedType = keyof typeof CHUNK_SIZES;
export type SmallType = keyof SmallRecords;
export type RecordType = ChunkedType | SmallType;

export const SMALL_TYPES: SmallType[] = ['flags', 'dismissals', 'presets', 'settings'];

/** In write order. Attempts come first because a session can be repaired from its attempts. */
export const RECORD_TYPES: RecordType[] = ['attempts', 'sessions', ...SMALL_TYPES];

/** The part of the records that one storage key holds. */
export type StorageEntry = { type: ChunkedType; chunkIndex: number } | { type: SmallType };

export const RESET_SCOPES = ['all', 'progress', 'presets'] as const;

export type ResetScope = (typeof RESET_SCOPES)[number];

const RESET_TYPES: Record<ResetScope, RecordType[]> = {
  progress: ['attempts', 'sessions', 'flags', 'dismissals'],
  presets: ['presets'],
  all: RECORD_TYPES,
};

const KEY_PREFIX = 'slopewise';

export function getEntryKey(entry: StorageEntry): string {
  const typeKey = `${KEY_PREFIX}:${entry.type}`;
  return 'chunkIndex' in entry ? `${typeKey}:${entry.chunkIndex}` : typeKey;
}

/** This key exists only while a reset is in progress. */
export function getResetMarkerKey(scope: ResetScope): string {
  return `${KEY_PREFIX}:reset:${scope}`;
}

export function isKeyOfType(key: string, type: RecordType): boolean {
  return key.startsWith(`${KEY_PREFIX}:${type}`);
}

export function isKeyInScope(key: string, scope: ResetScope): boolean {
  return RESET_TYPES[scope].some((type) => isKeyOfType(key, type));
}

export function getChunkEntry(type: ChunkedType, recordIndex: number): StorageEntry {
  return { type, chunkIndex: Math.floor(recordIndex / CHUNK_SIZES[type]) };
}

export function listEntries({ history }: Records): StorageEntry[] {
  const chunkEntries = (['attempts', 'sessions'] as const).flatMap((type) => {
    const chunkCount = Math.ceil(history[type].length / CHUNK_SIZES[type]);
    return Array.from({ length: chunkCount }, (_, chunkIndex) => ({ type, chunkIndex }));
  });
  return [...chunkEntries, ...SMALL_TYPES.map((type) => ({ type }))];
}

export function serializeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function serializeEntry(records: Records, entry: StorageEntry): string {
  if (!('chunkIndex' in entry)) {
    return serializeValue(records[entry.type]);
  }
  const chunkSize = CHUNK_SIZES[entry.type];
  const startIndex = entry.chunkIndex * chunkSize;
  return serializeValue(records.history[entry.type].slice(startIndex, startIndex + chunkSize));
}
