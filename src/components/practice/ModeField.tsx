import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { SessionMode } from '@/study/records/recordSchemas';

const MODE_OPTIONS = [
  { value: 'untimed', label: 'Untimed' },
  { value: 'timed', label: 'Timed' },
] as const;

interface ModeFieldProps {
  mode: SessionMode;
  /** Explains the time limit. */
  timedHint: string;
  onChange: (mode: SessionMode) => void;
}

export function ModeField({ mode, timedHint, onChange }: ModeFieldProps): ReactNode {
  return (
    <Section title="Mode" hint={mode === 'timed' ? timedHint : 'Take as long as you need'}>
      <SegmentedControl label="Mode" options={MODE_OPTIONS} selected={mode} onSelect={onChange} />
    </Section>
  );
}
