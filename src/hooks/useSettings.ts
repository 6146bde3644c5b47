import { useMemo } from 'react';

import { useRecordSelector } from '@/contexts/RecordsContext';
import { DEFAULT_SETTINGS, type Settings } from '@/study/records/recordSchemas';

function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useRecordSelector(({ settings }) => settings[name] ?? DEFAULT_SETTINGS[name]);
}

/** Leaves out `lastOpened`, so that navigation does not re-render every consumer. */
export function useSettings(): Omit<Settings, 'lastOpened'> {
  const theme = useSetting('theme');
  const angleUnit = useSetting('angleUnit');
  const decimals = useSetting('decimals');
  return useMemo(() => ({ theme, angleUnit, decimals }), [theme, angleUnit, decimals]);
}
