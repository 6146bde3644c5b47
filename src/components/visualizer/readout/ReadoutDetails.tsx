import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useSettings } from '@/hooks/useSettings';
import { formatReadoutValue } from '@/visualizers/model/formatReadout';
import type { Readout } from '@/visualizers/model/readout';

import { ReadoutTableView } from './ReadoutTableView';

export function ReadoutDetails({
  readout: { details = [], tables = [] },
}: {
  readout: Readout;
}): ReactNode {
  const { decimals } = useSettings();
  if (details.length === 0 && tables.every((table) => table.rows.length === 0)) {
    return (
      <AppText color="quiet" className="py-4 text-center">
        Nothing to list for this problem. Change it under Controls.
      </AppText>
    );
  }
  return (
    <View className="gap-2">
      {details.length > 0 && (
        <View className="rounded-tile border border-outline px-4 py-2">
          {details.map(({ label, value, color }, index) => (
            <View
              key={index}
              accessible
              className="flex-row flex-wrap items-baseline justify-between gap-x-4 py-1.5"
            >
              <AppText variant="captionMath" color="quiet" className="shrink">
                {label}
              </AppText>
              <AppText variant="mathLabel" color={color} className="shrink">
                {formatReadoutValue(value, decimals)}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {tables.map((table, index) => (
        <ReadoutTableView key={index} table={table} />
      ))}
    </View>
  );
}
