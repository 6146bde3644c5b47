import type { Records } from '@/study/records/records';

import type { KeyValueStorage } from '../storage';
import {
  getEntryKey,
  getResetMarkerKey,
  isKeyInScope,
  RECORD_TYPES,
  serializeEntry,
  serializeValue,
  type ResetScope,
  type StorageEntry,
} from './storedFormat';

function compareWriteOrder(first: StorageEntry, second: StorageEntry): number {
  if (first.type === second.type && 'chunkIndex' in first && 'chunkIndex' in second) {
    return first.chunkIndex - second.chunkIndex;
  }
  return RECORD_TYPES.indexOf(first.type) - RECORD_TYPES.indexOf(second.type);
}

/** Brings storage up to date with memory, one operation at a time. */
export class RecordWriter {
  private readonly dirtyEntries = new Map<string, StorageEntry>();
  private readonly pendingResets: ResetScope[] = [];
  private lastFlush: Promise<boolean> = Promise.resolve(true);

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly getRecords: () => Records,
  ) {}

  markDirty(entry: StorageEntry): void {
    this.dirtyEntries.set(getEntryKey(entry), entry);
  }

  scheduleReset(scope: ResetScope): void {
    this.pendingResets.push(scope);
    for (const key of this.dirtyEntries.keys()) {
      if (isKeyInScope(key, scope)) {
        this.dirtyEntries.delete(key);
      }
    }
  }

  /** Resolves to false if an operation failed. Unfinished work stays queued for the next flush. */
  flush(): Promise<boolean> {
    this.lastFlush = this.lastFlush
      .then(() => this.drainQueue())
      .then(
        () => true,
        () => false,
      );
    return this.lastFlush;
  }

  private async drainQueue(): Promise<void> {
    // Work can arrive during any await, so the next operation is chosen again each time.
    while (this.pendingResets.length > 0 || this.dirtyEntries.size > 0) {
      if (this.pendingResets.length > 0) {
        await this.removeScope(this.pendingResets[0]);
        this.pendingResets.shift();
      } else {
        const [nextEntry] = [...this.dirtyEntries.values()].sort(compareWriteOrder);
        await this.writeEntry(nextEntry);
      }
    }
  }

  private async writeEntry(entry: StorageEntry): Promise<void> {
    const key = getEntryKey(entry);
    await this.storage.set(key, serializeEntry(this.getRecords(), entry));
    // A different object means that the key was marked dirty again during the write.
    if (this.dirtyEntries.get(key) === entry) {
      this.dirtyEntries.delete(key);
    }
  }

  private async removeScope(scope: ResetScope): Promise<void> {
    const markerKey = getResetMarkerKey(scope);
    await this.storage.set(markerKey, serializeValue(null));
    const keys = await this.storage.list();
    for (const key of keys.filter((storedKey) => isKeyInScope(storedKey, scope))) {
      await this.storage.remove(key);
    }
    await this.storage.remove(markerKey);
  }
}
