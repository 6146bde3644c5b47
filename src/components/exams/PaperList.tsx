import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScoreBadge } from '@/components/practice/ScoreBadge';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { Section } from '@/components/ui/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFocusedRecords } from '@/hooks/useFocusedRecords';
import { catalog } from '@/services/catalog';
import { listExamYears } from '@/study/content/catalogQueries';
import { BRANCH_NAMES, formatPaperCaveat, formatSetSuffix } from '@/study/content/labels';
import type { Paper } from '@/study/content/packSchema';
import { formatCount, joinDetails } from '@/study/formatText';
import type { Session } from '@/study/records/recordSchemas';
import { sumMarks } from '@/study/sessions/paper';
import { indexLastSittings } from '@/study/sessions/results';
import type { ColorToken } from '@/theme/tokens';

const BRANCH_COLORS: Record<Paper['branch'], ColorToken> = {
  CS: 'accent',
  DA: 'teal',
  EC: 'blue',
  EE: 'yellow',
  ME: 'coral',
  CE: 'yellow',
  XE: 'teal',
  MA: 'blue',
};

interface PaperRowProps {
  paper: Paper;
  isInProgress: boolean;
  lastSitting?: Session;
}

function PaperRow({ paper, isInProgress, lastSitting }: PaperRowProps): ReactNode {
  const navigation = useAppNavigation();
  const caveat = formatPaperCaveat(paper);
  const size = joinDetails(
    formatCount(paper.questions.length, 'question'),
    formatCount(sumMarks(paper.questions), 'mark'),
  );
  const branchMark = (
    <View className="min-h-11 min-w-11 items-center justify-center rounded-xl bg-page">
      <AppText variant="strong" color={BRANCH_COLORS[paper.branch]}>
        {paper.branch}
      </AppText>
    </View>
  );
  // A no-break space keeps the set's number off a line of its own.
  const setSuffix = formatSetSuffix(paper).replace('set ', 'set\u00a0');
  const scoreBadge = lastSitting && <ScoreBadge session={lastSitting} />;
  return (
    <ListRow
      title={BRANCH_NAMES[paper.branch] + setSuffix}
      subtitle={caveat === null ? size : `${size}\n${caveat}`}
      leading={branchMark}
      trailing={isInProgress ? <Badge label="Started" color="accent" /> : scoreBadge}
      onPress={() => navigation.navigate('Paper', { paperId: paper.id })}
    />
  );
}

export function PaperList(): ReactNode {
  const { history } = useFocusedRecords();
  const lastSittings = indexLastSittings(history);
  const activePaperId = history.getActiveSession()?.paperId;
  return (
    <ScreenBody>
      {listExamYears(catalog).map((year) => (
        <Section key={year} title={`GATE ${year}`}>
          {catalog.papers
            .filter((paper) => paper.year === year)
            .map((paper) => (
              <PaperRow
                key={paper.id}
                paper={paper}
                isInProgress={paper.id === activePaperId}
                lastSitting={lastSittings.get(paper.id)}
              />
            ))}
        </Section>
      ))}
    </ScreenBody>
  );
}
