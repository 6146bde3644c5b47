import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { clampValue } from '@/math/scalars';
import { listFields, type ResolvedControl } from '@/visualizers/model/fields';

import { AppText } from '../../ui/AppText';
import { DragMemo } from '../DragMemo';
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

function getContentKey(control: ResolvedControl, context: ControlContext): string {
  const fieldTexts = listFields(control, context.state, context.usesDegrees).map(
    ({ text }) => text,
  );
  return JSON.stringify([control, fieldTexts, context.editedLabel]);
}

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

  function renderControl(control: ResolvedControl): ReactNode {
    switch (control.kind) {
      case 'slider':
        return <SliderRow slider={control} labelWidth={labelWidth} context={context} />;
      case 'text':
        return <TextRow control={control} context={context} />;
      case 'choice':
        return <ChoiceRow control={control} context={context} />;
      case 'table':
        return <TableEditor table={control} context={context} />;
      case 'actions':
        return (
          <View className="gap-1">
            <AppText aria-hidden variant="caption" color="quiet" className="px-1">
              {control.label}
            </AppText>
            <ActionRow label={control.label} actions={control.actions} context={context} />
          </View>
        );
    }
  }

  return (
    <View className="gap-2">
      {controls.map((control, index) => (
        <DragMemo
          key={control.kind === 'slider' ? control.path.join('/') : index}
          isDragging={context.isDragging}
          contentKey={getContentKey(control, context)}
        >
          {renderControl(control)}
        </DragMemo>
      ))}
    </View>
  );
}
