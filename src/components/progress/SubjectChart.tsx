import type { ReactNode } from 'react';

import { ARTWORK_BY_SUBJECT_ID } from '@/components/subjects/subjectArtwork';
import { Card } from '@/components/ui/Card';
import { catalog } from '@/services/catalog';
import type { Tally } from '@/study/progress';

import { BarRow } from './BarRow';

export function SubjectChart({ tallies }: { tallies: Map<string, Tally> }): ReactNode {
  const counts = catalog.subjects.map((subject) => tallies.get(subject.id)?.attemptCount ?? 0);
  const maxCount = Math.max(1, ...counts);
  return (
    <Card title="Attempts by subject">
      {catalog.subjects.map((subject, index) => (
        <BarRow
          key={subject.id}
          label={subject.title}
          valueText={String(counts[index])}
          ratio={counts[index] / maxCount}
          color={ARTWORK_BY_SUBJECT_ID[subject.id].color}
        />
      ))}
    </Card>
  );
}
