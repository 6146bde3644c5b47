import { randomUUID } from 'expo-crypto';

import { usePlatform } from '@/contexts/PlatformContext';
import { useRecordSelector, useRecordStore } from '@/contexts/RecordsContext';
import type { StateOverride } from '@/study/content/visualizerSchema';
import type { Preset } from '@/study/presets';

interface VisualizerPresets {
  presets: Preset[];
  /** `name` must pass `getPresetNameError`. */
  savePreset: (name: string, state: StateOverride) => void;
  deletePreset: (presetId: string) => void;
}

export function usePresets(visualizerId: string): VisualizerPresets {
  const store = useRecordStore();
  const { getNow } = usePlatform();
  const allPresets = useRecordSelector((records) => records.presets);

  function savePreset(name: string, { values = {}, expr, data }: StateOverride): void {
    // JSON stores NaN and Infinity as null, which would fail the schema at the next launch.
    const finiteValues = Object.entries(values).filter(([, value]) => Number.isFinite(value));
    const preset: Preset = {
      id: randomUUID(),
      visualizerId,
      name: name.trim(),
      values: Object.fromEntries(finiteValues),
      expr,
      data,
      createdAt: getNow(),
    };
    store.updateRecords({ presets: [...allPresets, preset] });
  }

  function deletePreset(presetId: string): void {
    store.updateRecords({ presets: allPresets.filter((preset) => preset.id !== presetId) });
  }

  const presets = allPresets.filter((preset) => preset.visualizerId === visualizerId);
  return { presets, savePreset, deletePreset };
}
