import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { usePalette } from '@/contexts/ThemeContext';
import { formatPercent } from '@/study/formatText';
import { getAccuracy, type DayTally } from '@/study/progress';
import { FONT_FAMILIES } from '@/theme/tokens';

import { createAccuracyLine, getAccuracyY, type PlotArea } from './accuracyLine';

const CHART_HEIGHT = 132;
const MARGINS = { left: 42, right: 4, top: 8, bottom: 26 };
const FONT_SIZE = 12;
const GRID_ACCURACIES = [0, 0.5, 1];

function formatDay(day: DayTally): string {
  return format(day.dayStart, 'd MMM');
}

function AccuracyPlot({ days, width }: { days: DayTally[]; width: number }): ReactNode {
  const palette = usePalette();
  const area: PlotArea = {
    ...MARGINS,
    right: width - MARGINS.right,
    bottom: CHART_HEIGHT - MARGINS.bottom,
  };
  const line = createAccuracyLine(days, area);
  const font = { fill: palette.quiet, fontFamily: FONT_FAMILIES.regular, fontSize: FONT_SIZE };
  const dateBaseline = CHART_HEIGHT - FONT_SIZE / 3;
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {GRID_ACCURACIES.map((accuracy) => {
        const y = getAccuracyY(accuracy, area);
        return (
          <G key={accuracy}>
            <Line x1={area.left} x2={area.right} y1={y} y2={y} stroke={palette.outline} />
            <Text {...font} x={area.left - FONT_SIZE * 0.75} y={y + FONT_SIZE / 3} textAnchor="end">
              {formatPercent(accuracy)}
            </Text>
          </G>
        );
      })}
      <Text {...font} x={area.left} y={dateBaseline}>
        {formatDay(days[0])}
      </Text>
      <Text {...font} x={area.right} y={dateBaseline} textAnchor="end">
        Today
      </Text>
      <Path
        d={line.path}
        fill="none"
        stroke={palette.teal}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {line.points.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={3} fill={palette.teal} />
      ))}
    </Svg>
  );
}

export function AccuracyChart({ days }: { days: DayTally[] }): ReactNode {
  const [width, setWidth] = useState(0);
  const dayDescriptions = days
    .filter((day) => day.attemptCount > 0)
    .map((day) => `${formatDay(day)} ${formatPercent(getAccuracy(day))}`);
  return (
    <Card title="Accuracy" subtitle={`Last ${days.length} days`}>
      {dayDescriptions.length === 0 ? (
        <Hint icon="calendar-outline" text="Answer a question today to start a new line." />
      ) : (
        <View
          accessible
          role="img"
          aria-label={`Accuracy by day: ${dayDescriptions.join(', ')}`}
          style={{ height: CHART_HEIGHT }}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && <AccuracyPlot days={days} width={width} />}
        </View>
      )}
    </Card>
  );
}
