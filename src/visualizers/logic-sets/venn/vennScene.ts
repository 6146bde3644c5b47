import { getMultiplicity, getRegionSize } from '@/math/logic/inclusionExclusion';

import type { ColorRole, Handle, Mark, TextMark } from '../../model/marks';
import type { View } from '../../model/view';
import {
  getRegionAnchor,
  getSetNameAnchor,
  layOutDiagram,
  traceRegion,
  type VennLayout,
} from './vennGeometry';
import {
  describeRegion,
  listSummedTerms,
  SET_COLORS,
  type Shading,
  type VennProblem,
} from './vennModel';

const SHADING_OPACITY = 0.36;
const OVERCOUNT_OPACITY_STEP = 0.17;
const NAME_SIZE_PX = 16;
const TITLE_SIZE_PX = 19;
const CORNER_INSET_PX = 22;
const MAX_REGION_TEXT_PX = 19;
/** The count outside every set is centred near the frame's corner. */
const OUTSIDE_TEXT_WIDTH_PX = 46;
/** As shares of the radius. */
const REGION_TEXT_HEIGHT = 0.4;
const OVERLAP_TEXT_WIDTH = 0.5;
const SINGLE_SET_TEXT_WIDTH = 0.66;

function buildOutlineMarks(layout: VennLayout): Mark[] {
  'worklet';
  const { frame, circles, radius } = layout;
  const marks: Mark[] = [
    {
      kind: 'text',
      text: 'U',
      x: frame.left + CORNER_INSET_PX,
      y: frame.height - CORNER_INSET_PX,
      color: 'quiet',
    },
  ];
  circles.forEach(({ x, y, name }, index) => {
    const color = SET_COLORS[name];
    const coordinates = [x - radius, y - radius, x + radius, y + radius];
    marks.push(
      { kind: 'rects', coordinates, cornerRadius: radius, outlineWidth: 2.25, color },
      { kind: 'text', text: name, ...getSetNameAnchor(layout, index), color, size: NAME_SIZE_PX },
    );
  });
  return marks;
}

function getMaxTextWidth({ radius }: VennLayout, region: string): number {
  'worklet';
  if (region === '') {
    return OUTSIDE_TEXT_WIDTH_PX;
  }
  return radius * (region.length > 1 ? OVERLAP_TEXT_WIDTH : SINGLE_SET_TEXT_WIDTH);
}

function buildRegionText(
  layout: VennLayout,
  region: string,
  text: string,
  color: ColorRole,
): TextMark {
  'worklet';
  const size = Math.min(MAX_REGION_TEXT_PX, layout.radius * REGION_TEXT_HEIGHT);
  const maxWidth = getMaxTextWidth(layout, region);
  return { kind: 'text', ...getRegionAnchor(layout, region), text, color, size, maxWidth };
}

/** Shows how many times the sum over `terms` has counted each region. */
function buildMultiplicityMarks(layout: VennLayout, regions: string[], terms: string[]): Mark[] {
  'worklet';
  return regions.flatMap((region): Mark[] => {
    const multiplicity = getMultiplicity(region, terms);
    if (multiplicity === 0) {
      return [buildRegionText(layout, region, '×0', 'quiet')];
    }
    const pieces = traceRegion(layout, region);
    return [
      multiplicity === 1
        ? { kind: 'region', pieces, color: 'accent', opacity: SHADING_OPACITY }
        : {
            kind: 'region',
            pieces,
            color: 'coral',
            opacity: multiplicity * OVERCOUNT_OPACITY_STEP,
          },
      buildRegionText(layout, region, `×${multiplicity}`, 'ink'),
    ];
  });
}

function buildRegionTexts({ state, prepared }: VennProblem, layout: VennLayout): Mark[] {
  'worklet';
  const { regions, differingRegions } = prepared;
  if (state.data.mode === 'shade') {
    return differingRegions.map((region) => buildRegionText(layout, region, '≠', 'ink'));
  }
  return regions.map((region) => {
    const size = getRegionSize(region, regions, state.values);
    return size < 0
      ? { ...buildRegionText(layout, region, `−${-size}`, 'coral'), hasBackdrop: true }
      : buildRegionText(layout, region, String(size), 'ink');
  });
}

function buildShadingMark(layout: VennLayout, regions: string[], { color, values }: Shading): Mark {
  'worklet';
  const pieces = regions
    .filter((_, index) => values[index])
    .flatMap((region) => traceRegion(layout, region));
  return { kind: 'region', pieces, color, opacity: SHADING_OPACITY };
}

/** Separates two diagrams that stand side by side, and names each. */
function buildComparisonMarks(shadings: Shading[], { width, height }: View): Mark[] {
  'worklet';
  const halfWidth = width / 2;
  const titles = shadings.map(({ name, color }, index): Mark => {
    const x = (index + 0.5) * halfWidth;
    return { kind: 'text', text: name, x, y: CORNER_INSET_PX, color, size: TITLE_SIZE_PX };
  });
  return [
    ...titles,
    {
      kind: 'curve',
      pieces: [[halfWidth, 0, halfWidth, height]],
      color: 'quiet',
      width: 1,
      opacity: 0.45,
    },
  ];
}

export function buildVennMarks(problem: VennProblem, view: View): Mark[] {
  'worklet';
  const { setNames, regions, shadings } = problem.prepared;
  const summedTerms = listSummedTerms(problem);
  if (summedTerms) {
    const layout = layOutDiagram(view, setNames, 0, 1);
    return buildMultiplicityMarks(layout, regions, summedTerms).concat(buildOutlineMarks(layout));
  }
  const marks = shadings.flatMap((shading, index) => {
    const layout = layOutDiagram(view, setNames, index, shadings.length);
    return [
      buildShadingMark(layout, regions, shading),
      ...buildOutlineMarks(layout),
      ...buildRegionTexts(problem, layout),
    ];
  });
  return shadings.length > 1 ? marks.concat(buildComparisonMarks(shadings, view)) : marks;
}

export function listVennHandles(problem: VennProblem, view: View): Handle[] {
  'worklet';
  const { setNames, regions, shadings } = problem.prepared;
  if (listSummedTerms(problem)) {
    return [];
  }
  return shadings.flatMap(({ name, values }, shadingIndex) => {
    const layout = layOutDiagram(view, setNames, shadingIndex, shadings.length);
    return regions.map((region, index) => ({
      id: `${name}-${region || 'outside'}`,
      label: `${name}, region in ${describeRegion(region, setNames.length)}, ${values[index] ? 'shaded' : 'not shaded'}`,
      ...getRegionAnchor(layout, region),
      isTapOnly: true,
    }));
  });
}
