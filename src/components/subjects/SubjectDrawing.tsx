import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { usePalette } from '@/contexts/ThemeContext';

import { ARTWORK_BY_SUBJECT_ID, ARTWORK_HEIGHT, ARTWORK_WIDTH } from './subjectArtwork';

interface SubjectDrawingProps {
  subjectId: string;
  width?: number;
}

export function SubjectDrawing({
  subjectId,
  width = ARTWORK_WIDTH,
}: SubjectDrawingProps): ReactNode {
  const artwork = ARTWORK_BY_SUBJECT_ID[subjectId];
  const color = usePalette()[artwork.color];
  const height = (width * ARTWORK_HEIGHT) / ARTWORK_WIDTH;
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`0 0 ${ARTWORK_WIDTH} ${ARTWORK_HEIGHT}`}
    >
      <G fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
        <Path d={artwork.guidePath} strokeWidth={1.3} opacity={0.55} />
        <Path d={artwork.mainPath} strokeWidth={2.2} />
      </G>
      {artwork.dots.map(([x, y]) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={3.2} fill={color} />
      ))}
    </Svg>
  );
}
