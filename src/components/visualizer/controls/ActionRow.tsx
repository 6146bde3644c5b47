import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Action } from '@/visualizers/model/controls';

import type { ControlContext } from './controlContext';

interface ActionRowProps {
  label: string;
  actions: Action<unknown>[];
  context: ControlContext;
}

export function ActionRow({ label, actions, context }: ActionRowProps): ReactNode {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
      {actions.map((action) => (
        <Pressable
          key={action.label}
          role="button"
          onPress={() => context.store.applyAction(action.apply)}
          className="min-h-11 grow items-center justify-center rounded-control border border-outline px-3 active:opacity-60"
        >
          <AppText variant="captionStrong" color="accent">
            {action.label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
