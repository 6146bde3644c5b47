import { deviceStorage } from '@/services/deviceStorage';
import type { KeyValueStorage } from '@/services/storage';

import { MemoryStorage } from '../test/support/MemoryStorage';
import { createSampleValues } from './sampleHistory';

const DEFAULT_SAMPLE_ATTEMPT_COUNT = 240;

/**
 * Returns the real AsyncStorage unless the address has one of these parameters, which select an
 * in-memory store and leave the real records untouched:
 * - `sample` or `sample=<attempt count>`: sample history
 * - `fail=reads` or `fail=writes`: those operations reject
 */
export function selectStorage(parameters: URLSearchParams): KeyValueStorage {
  if (!parameters.has('sample') && !parameters.has('fail')) {
    return deviceStorage;
  }
  const attemptCount = Number(parameters.get('sample')) || DEFAULT_SAMPLE_ATTEMPT_COUNT;
  const values = parameters.has('sample') ? createSampleValues(attemptCount, Date.now()) : {};
  const storage = new MemoryStorage(values);
  storage.failsWrites = parameters.get('fail') === 'writes';
  if (parameters.get('fail') === 'reads') {
    // An empty store is never read, so it needs one key to fail on.
    storage.values.set('slopewise:settings', '');
    storage.failsReads = true;
  }
  return storage;
}
