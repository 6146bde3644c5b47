import {
  createEmptyRecords,
  mergeRecords,
  type Records,
  type SmallRecords,
} from '@/study/records/records';
import type { Attempt, Session, Settings } from '@/study/records/recordSchemas';

import type { KeyValueStorage } from '../storage';
import { readRecords } from './readRecords';
import { RecordWriter } from './RecordWriter';
import {
  getChunkEntry,
  listEntries,
  RESET_SCOPES,
  SMALL_TYPES,
  type StorageEntry,
} from './storedFormat';

/** Nothing is written while the status is "loading" or "unreadable". */
export type StorageStatus = 'loading' | 'unreadable' | 'ready' | 'writeFailed';

/** Holds the records in memory. A change applies at once, and is saved in the background. */
export class RecordStore {
  private records = createEmptyRecords();
  private status: StorageStatus = 'loading';
  private readonly listeners = new Set<() => void>();
  private readonly writer: RecordWriter;

  constructor(private readonly storage: KeyValueStorage) {
    this.writer = new RecordWriter(storage, () => this.records);
  }

  /** Returns a new object after every change, although `history` keeps its identity. */
  getRecords = (): Records => this.records;

  getStatus = (): StorageStatus => this.status;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads storage. After a failed read, another call merges in the records made since. */
  async loadRecords(): Promise<void> {
    const stored = await readRecords(this.storage).catch(() => null);
    if (this.isWritable()) {
      // Another load or a reset finished first, so `stored` is out of date.
      return;
    }
    if (stored === null) {
      this.setStatus('unreadable');
      return;
    }
    const isRetry = this.status === 'unreadable';
    const records = isRetry ? mergeRecords(stored.records, this.records) : stored.records;
    stored.pendingResets.forEach((scope) => this.writer.scheduleReset(scope));
    this.status = 'ready';
    this.commitChanges(records, isRetry ? listEntries(records) : []);
  }

  /** Resolves when every change so far is saved, or a write has failed. */
  async saveRecords(): Promise<void> {
    if (this.isWritable()) {
      const isSaved = await this.writer.flush();
      this.setStatus(isSaved ? 'ready' : 'writeFailed');
    }
  }

  updateHistory(attempts: Attempt[], session?: Session): void {
    const { history } = this.records;
    const entries = attempts.map((attempt) =>
      getChunkEntry('attempts', history.addAttempt(attempt)),
    );
    if (session) {
      entries.push(getChunkEntry('sessions', history.putSession(session)));
    }
    this.commitChanges({ history }, entries);
  }

  updateRecords(changes: Partial<SmallRecords>): void {
    const entries = SMALL_TYPES.filter((type) => type in changes).map((type) => ({ type }));
    this.commitChanges(changes, entries);
  }

  updateSettings(changes: Partial<Settings>): void {
    this.updateRecords({ settings: { ...this.records.settings, ...changes } });
  }

  resetProgress(): void {
    const { presets, settings } = this.records;
    this.writer.scheduleReset('progress');
    this.commitChanges({ ...createEmptyRecords(), presets, settings }, []);
  }

  deletePresets(): void {
    this.writer.scheduleReset('presets');
    this.commitChanges({ presets: [] }, []);
  }

  /** Deletes the unreadable data, then saves the records made since launch. */
  resetLocalData(): void {
    // A marker left by an interrupted reset would delete the new records at the next launch.
    RESET_SCOPES.forEach((scope) => this.writer.scheduleReset(scope));
    this.status = 'ready';
    this.commitChanges({}, listEntries(this.records));
  }

  private isWritable(): boolean {
    return this.status === 'ready' || this.status === 'writeFailed';
  }

  private commitChanges(changes: Partial<Records>, dirtyEntries: StorageEntry[]): void {
    this.records = { ...this.records, ...changes };
    dirtyEntries.forEach((entry) => this.writer.markDirty(entry));
    this.notifyListeners();
    void this.saveRecords();
  }

  private setStatus(status: StorageStatus): void {
    if (status !== this.status) {
      this.status = status;
      this.notifyListeners();
    }
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
