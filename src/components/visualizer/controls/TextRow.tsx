import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { TextControl } from '@/visualizers/model/controls';

import type { ControlContext } from './controlContext';

export function TextRow({
  control,
  context,
}: {
  control: TextControl<unknown>;
  context: ControlContext;
}): ReactNode {
  const reading = control.interpret(control.text);
  return (
    <Pressable
      role="button"
      aria-label={`Edit ${control.label}: ${reading}`}
      onPress={() => context.startEditing(control.label)}
      className="min-h-12 flex-row items-center gap-2.5 rounded-control bg-fill px-4 py-2 active:opacity-60"
    >
      <AppText variant="math" color={control.color ?? 'quiet'}>
        {control.label}
      </AppText>
      <AppText variant="math" className="flex-1">
        {reading}
      </AppText>
      <Icon name="pencil" color="accent" size={18} />
    </Pressable>
  );
}
