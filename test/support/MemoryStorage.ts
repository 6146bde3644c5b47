import type { KeyValueStorage } from '@/services/storage';

/** Android's AsyncStorage cannot read back a longer value. */
const MAX_READABLE_LENGTH = 2_000_000;

/** An in-memory store that fails on demand. */
export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  failsReads = false;
  failsWrites = false;

  constructor(initialValues: Record<string, string> = {}) {
    this.values = new Map(Object.entries(initialValues));
  }

  async get(key: string): Promise<string | null> {
    const value = this.values.get(key) ?? null;
    if (this.failsReads || (value?.length ?? 0) > MAX_READABLE_LENGTH) {
      throw new Error(`Read failed for key ${key}`);
    }
    return value;
  }

  async set(key: string, value: string): Promise<void> {
    this.assertWritable(key);
    this.values.set(key, value);
  }

  async remove(key: string): Promise<void> {
    this.assertWritable(key);
    this.values.delete(key);
  }

  async list(): Promise<string[]> {
    return [...this.values.keys()];
  }

  protected assertWritable(key: string): void {
    if (this.failsWrites) {
      throw new Error(`Write failed for key ${key}`);
    }
  }
}
