import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import type { Paper } from '@/study/content/packSchema';

/** The rules of a sitting, and how this paper differs from the original. */
export function PaperNotes({ paper }: { paper: Paper }): ReactNode {
  return (
    <>
      <Card title="As in the exam">
        <Hint icon="swap-horizontal-outline" text="Answer in any order, and change your answers." />
        <Hint icon="eye-off-outline" text="Nothing is revealed until you hand in." />
        <Hint
          icon="remove-circle-outline"
          text="A wrong single-choice answer costs a third of its marks. Other types have no penalty and no part marks."
        />
      </Card>
      <Card title="What is included">
        {paper.scope === 'selection' ? (
          <Hint
            icon="alert-circle-outline"
            iconColor="yellow"
            text="A selection: only some of this paper’s topics, restated."
          />
        ) : (
          <Hint icon="document-text-outline" text="This paper’s mathematics questions, restated." />
        )}
        {paper.marksFrom === 'pattern' && (
          <Hint
            icon="information-circle-outline"
            text="Marks follow from each question’s place in the paper."
          />
        )}
        {paper.omitted.map(({ number, reason }) => (
          <Hint
            key={number}
            icon="alert-circle-outline"
            iconColor="yellow"
            text={`Q${number} is left out. ${reason}`}
          />
        ))}
      </Card>
    </>
  );
}
