import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { MAX_QUESTION_COUNT, MIN_QUESTION_COUNT } from '@/study/sessions/selection';

const SHORTCUT_OPTIONS = ['5', '10', '20', '30', '50'].map((value) => ({ value, label: value }));

interface QuestionCountFieldProps {
  count: number;
  onChange: (count: number) => void;
}

export function QuestionCountField({ count, onChange }: QuestionCountFieldProps): ReactNode {
  const stepper = (
    <Stepper
      noun="questions"
      value={count}
      min={MIN_QUESTION_COUNT}
      max={MAX_QUESTION_COUNT}
      onChange={onChange}
    />
  );
  return (
    <Section title="Questions" trailing={stepper}>
      <SegmentedControl
        label="Question count"
        options={SHORTCUT_OPTIONS}
        selected={String(count)}
        onSelect={(value) => onChange(Number(value))}
      />
    </Section>
  );
}
