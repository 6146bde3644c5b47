import { useState, type ReactNode } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import { AppDialog } from '@/components/ui/AppDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { StorageNotice } from '@/components/ui/StorageNotice';
import { usePalette } from '@/contexts/ThemeContext';
import { usePresets } from '@/hooks/usePresets';
import type { StateOverride } from '@/study/content/visualizerSchema';
import { getPresetNameError } from '@/study/presets';
import type { SceneStore } from '@/visualizers/model/SceneStore';

export function PresetDialog({
  store,
  onDismiss,
}: {
  store: SceneStore;
  onDismiss: () => void;
}): ReactNode {
  const palette = usePalette();
  const { presets, savePreset, deletePreset } = usePresets(store.info.id);
  const [name, setName] = useState('');
  const [error, setError] = useState<string | null>(null);

  function handleSave(): void {
    const nameError = getPresetNameError(name);
    setError(nameError);
    if (nameError === null) {
      savePreset(name, store.getSnapshot().state as StateOverride);
      setName('');
    }
  }

  function handleLoad({ values, expr, data }: StateOverride): void {
    store.loadOverride({ values, expr, data });
    onDismiss();
  }

  const actions = (
    <>
      <Button grows variant="secondary" label="Close" onPress={onDismiss} />
      <Button grows label="Save" onPress={handleSave} />
    </>
  );

  return (
    <AppDialog title="Presets" onDismiss={onDismiss} actions={actions}>
      <AppText variant="caption" color="quiet">
        Name the problem on screen to come back to it later.
      </AppText>
      <TextInput
        aria-label="Preset name"
        placeholder="Preset name"
        placeholderTextColor={palette.quiet}
        cursorColor={palette.accent}
        value={name}
        onChangeText={setName}
        onSubmitEditing={handleSave}
        returnKeyType="done"
        className={`min-h-12 rounded-control border-2 bg-fill px-3.5 font-regular text-[15px] text-ink outline-none placeholder:text-quiet ${error ? 'border-coral' : 'border-fill focus:border-accent'}`}
      />
      {error !== null && (
        <AppText role="alert" variant="caption" color="coral">
          {error}
        </AppText>
      )}
      <StorageNotice />
      {presets.map((preset) => (
        <View
          key={preset.id}
          className="flex-row items-center rounded-control border border-outline pr-1"
        >
          <Pressable
            role="button"
            aria-label={`Load ${preset.name}`}
            onPress={() => handleLoad(preset)}
            className="min-h-12 flex-1 flex-row items-center gap-2.5 py-2 pl-3.5 active:opacity-60"
          >
            <Icon name="bookmark" color="accent" size={18} />
            <AppText variant="label" className="flex-1">
              {preset.name}
            </AppText>
            <AppText variant="captionStrong" color="accent">
              Load
            </AppText>
          </Pressable>
          <IconButton
            icon="trash-outline"
            color="quiet"
            label={`Delete ${preset.name}`}
            onPress={() => deletePreset(preset.id)}
          />
        </View>
      ))}
    </AppDialog>
  );
}
