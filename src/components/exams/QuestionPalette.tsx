import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useRecordSelector } from '@/contexts/RecordsContext';
import { catalog } from '@/services/catalog';
import type { Session } from '@/study/records/recordSchemas';
import { isFlagged } from '@/study/review';
import { hasGradableDraft } from '@/study/sessions/paper';
import { listSessionQuestions } from '@/study/sessions/session';

export const PALETTE_CELL_SIZE = 48;

interface PaletteCellProps {
  questionNumber: number;
  isAnswered: boolean;
  isCurrent: boolean;
  hasFlag: boolean;
  onPress: () => void;
}

function PaletteCell({
  questionNumber,
  isAnswered,
  isCurrent,
  hasFlag,
  onPress,
}: PaletteCellProps): ReactNode {
  const stateText = `${isAnswered ? 'answered' : 'not answered'}${hasFlag ? ', flagged' : ''}`;
  return (
    <Pressable
      role="button"
      aria-label={`Question ${questionNumber}, ${stateText}`}
      onPress={onPress}
      style={{ width: PALETTE_CELL_SIZE, height: PALETTE_CELL_SIZE }}
      className={`rounded-control border-2 p-0.5 active:opacity-60 ${isCurrent ? 'border-accent' : 'border-transparent'}`}
    >
      <View
        className={`flex-1 items-center justify-center rounded-xl ${isAnswered ? 'bg-accentFill' : 'bg-fill'}`}
      >
        <AppText
          variant={isAnswered ? 'strong' : 'body'}
          color={isAnswered ? 'onAccent' : 'quiet'}
          maxFontSizeMultiplier={1.3}
        >
          {questionNumber}
        </AppText>
      </View>
      {hasFlag && (
        <View className="absolute -right-0.5 -top-0.5 rounded-full bg-page p-0.5">
          <Icon name="flag" color="yellow" size={12} />
        </View>
      )}
    </Pressable>
  );
}

export interface QuestionPaletteProps {
  session: Session;
  onSelect: (questionIndex: number) => void;
}

/** One cell a question. The parent lays the cells out. */
export function QuestionPalette({ session, onSelect }: QuestionPaletteProps): ReactNode {
  const flags = useRecordSelector((records) => records.flags);
  return listSessionQuestions(catalog, session).map((question, index) => (
    <PaletteCell
      key={question.id}
      questionNumber={index + 1}
      isAnswered={hasGradableDraft(session, question)}
      isCurrent={index === session.currentIndex}
      hasFlag={isFlagged(flags, question.id)}
      onPress={() => onSelect(index)}
    />
  ));
}
