import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { FormulaPage } from '@/components/formula/FormulaPage';
import { renderQuestion } from '@/components/formula/html/renderQuestion';
import { renderSolution } from '@/components/formula/html/renderSolution';
import { VisualizerRow } from '@/components/subjects/VisualizerRow';
import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { catalog } from '@/services/catalog';
import { formatExamOrigin } from '@/study/content/labels';
import type { Question } from '@/study/content/questionSchema';

const VIEW_OPTIONS = [
  { value: 'steps', label: 'Steps' },
  { value: 'question', label: 'Question' },
] as const;

function RelatedVisualizer({ question }: { question: Question }): ReactNode {
  const visualizer = catalog.visualizerById.get(question.relatedVisualizerId ?? '');
  if (!visualizer) {
    return null;
  }
  const state = question.visualizerState;
  const stateCaption = question.isVisualizerExample
    ? 'Opens with an example that fits this question'
    : 'Opens with this question’s numbers';
  return (
    <View className="px-4">
      <VisualizerRow
        visualizerId={visualizer.id}
        state={state}
        title="See it in the visualizer"
        subtitle={state ? stateCaption : visualizer.title}
      />
    </View>
  );
}

interface SolutionBodyProps {
  question: Question;
  /** Empty if the question was skipped or not attempted. */
  response: string;
  /** Offers the stem too, for a learner who did not come straight from it. */
  offersQuestion: boolean;
}

export function SolutionBody({ question, response, offersQuestion }: SolutionBodyProps): ReactNode {
  const [view, setView] = useState<'steps' | 'question'>('steps');
  const renderHtml = view === 'steps' ? renderSolution : renderQuestion;
  const html = useMemo(() => renderHtml(question, response), [renderHtml, question, response]);
  const examOrigin = formatExamOrigin(catalog, question);
  return (
    <ScrollView contentContainerClassName="gap-3 pb-6 pt-1">
      {offersQuestion && (
        <View className="px-4 pb-1">
          <SegmentedControl
            label="View"
            options={VIEW_OPTIONS}
            selected={view}
            onSelect={setView}
          />
        </View>
      )}
      {examOrigin !== null && (
        <AppText variant="captionLabel" color="accent" className="px-4">
          {examOrigin}
        </AppText>
      )}
      <FormulaPage title="Solution" html={html} selection={response}>
        <RelatedVisualizer question={question} />
      </FormulaPage>
    </ScrollView>
  );
}
