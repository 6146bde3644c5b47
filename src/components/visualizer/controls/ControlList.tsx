import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { clampValue } from '@/math/scalars';
import type { ResolvedControl } from '@/visualizers/model/fields';

import { AppText } from '../../ui/AppText';
import { ActionRow } from './ActionRow';
import { ChoiceRow } from './ChoiceRow';
import type { ControlContext } from './controlContext';
import { SliderRow } from './SliderRow';
import { TableEditor } from './TableEditor';
import { TextRow } from './TextRow';

const CHARACTER_WIDTH_PX = 7.5;
/** A short word such as "Radius" is wider than the average per character. */
const LABEL_PADDING_PX = 8;
const MIN_LABEL_WIDTH_PX = 24;
const MAX_LABEL_WIDTH_PX = 104;

export function ControlList({
  controls,
  context,
}: {
  controls: ResolvedControl[];
  context: ControlContext;
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  // All sliders share one label width, so that their tracks line up.
  const labelLengths = controls.map((control) =>
    control.kind === 'slider' ? control.label.length : 0,
  );
  const labelWidth = clampValue(
    (Math.max(...labelLengths) * CHARACTER_WIDTH_PX + LABEL_PADDING_PX) * fontScale,
    MIN_LABEL_WIDTH_PX,
    MAX_LABEL_WIDTH_PX,
  );

  function renderControl(control: ResolvedControl, index: number): ReactNode {
    switch (control.kind) {
      case 'slider':
        return (
          <SliderRow
            key={control.path.join('/')}
            slider={control}
            labelWidth={labelWidth}
            context={context}
          />
        );
      case 'text':
        return <TextRow key={index} control={control} context={context} />;
      case 'choice':
        return <ChoiceRow key={index} control={control} context={context} />;
      case 'table':
        return <TableEditor key={index} table={control} context={context} />;
      case 'actions':
        return (
          <View key={index} className="gap-1">
            <AppText aria-hidden variant="caption" color="quiet" className="px-1">
              {control.label}
            </AppText>
            <ActionRow label={control.label} actions={control.actions} context={context} />
          </View>
        );
    }
  }

  return <View className="gap-2">{controls.map(renderControl)}</View>;
}
