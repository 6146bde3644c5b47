import { formatCompact } from '@/math/formatNumber';
import { interpolateValue } from '@/math/scalars';

import type { Coordinates, Mark } from '../../model/marks';
import type { View } from '../../model/view';
import {
  layOutBayes,
  type Band,
  type BayesLayout,
  type CauseLayout,
  type Segment,
} from './bayesLayout';
import { getCauseColor, getCauseName, getEvidenceName, type BayesProblem } from './bayesProblem';

const RIBBON_SEGMENT_COUNT = 12;
const TEXT_SIZE_PX = 12;
const CAPTION_OFFSET_PX = 13;
const MIN_NAME_WIDTH_PX = 36;
const MIN_VALUE_WIDTH_PX = 74;
const MIN_LIKELIHOOD_NAME_WIDTH_PX = 150;
const TEXT_PADDING_PX = 10;

/** Traces the band that carries a column's shaded area to its share of the posterior bar. */
function traceRibbon({ prior, posterior }: CauseLayout, top: number, bottom: number): Coordinates {
  'worklet';
  const leftEdge: Coordinates = [];
  const rightEdge: Coordinates = [];
  for (let index = 0; index <= RIBBON_SEGMENT_COUNT; index += 1) {
    const fraction = index / RIBBON_SEGMENT_COUNT;
    const easedFraction = (1 - Math.cos(Math.PI * fraction)) / 2;
    const y = interpolateValue(top, bottom, fraction);
    leftEdge.push(interpolateValue(prior.left, posterior.left, easedFraction), y);
    rightEdge.unshift(interpolateValue(prior.right, posterior.right, easedFraction), y);
  }
  return leftEdge.concat(rightEdge);
}

function buildSegmentMarks(
  { left, right, probability }: Segment,
  bar: Band,
  causeIndex: number,
): Mark[] {
  'worklet';
  const coordinates = [left, bar.top, right, bar.bottom];
  const marks: Mark[] = [
    { kind: 'rects', coordinates, color: getCauseColor(causeIndex), opacity: 1 },
  ];
  const width = right - left;
  if (width >= MIN_NAME_WIDTH_PX) {
    const name = getCauseName(causeIndex);
    marks.push({
      kind: 'text',
      text: width >= MIN_VALUE_WIDTH_PX ? `${name}  ${formatCompact(probability)}` : name,
      x: (left + right) / 2,
      y: (bar.top + bar.bottom) / 2,
      color: 'page',
      size: TEXT_SIZE_PX,
      maxWidth: width - 2 * TEXT_PADDING_PX,
    });
  }
  return marks;
}

function buildCauseMarks(layout: BayesLayout, causeIndex: number, evidenceName: string): Mark[] {
  'worklet';
  const { columns, priorBar, posteriorBar } = layout;
  const cause = layout.causes[causeIndex];
  const { left, right } = cause.prior;
  const color = getCauseColor(causeIndex);
  const valueText = formatCompact(cause.likelihood);
  const text =
    right - left >= MIN_LIKELIHOOD_NAME_WIDTH_PX
      ? `P(${evidenceName} | ${getCauseName(causeIndex)}) = ${valueText}`
      : valueText;
  const side = cause.likelihood > 0.5 ? 'below' : 'above';
  return [
    {
      kind: 'rects',
      coordinates: [left, columns.top, right, cause.shadedTop],
      color,
      opacity: 0.12,
    },
    {
      kind: 'rects',
      coordinates: [left, cause.shadedTop, right, columns.bottom],
      color,
      opacity: 0.75,
    },
    {
      kind: 'region',
      pieces:
        cause.posterior.probability > 0
          ? [traceRibbon(cause, columns.bottom, posteriorBar.top)]
          : [],
      color,
      opacity: 0.3,
    },
    ...buildSegmentMarks(cause.prior, priorBar, causeIndex),
    ...buildSegmentMarks(cause.posterior, posteriorBar, causeIndex),
    { kind: 'label', text, x: (left + right) / 2, y: cause.shadedTop, color, side },
  ];
}

function buildCaption(text: string, x: number, y: number): Mark {
  'worklet';
  return { kind: 'text', text, x, y, color: 'quiet', size: TEXT_SIZE_PX };
}

export function buildBayesMarks({ state }: BayesProblem, view: View): Mark[] {
  'worklet';
  const layout = layOutBayes(state.data, view);
  const evidenceName = getEvidenceName(state.data);
  const centerX = view.width / 2;
  return [
    ...layout.causes.flatMap((_, index) => buildCauseMarks(layout, index, evidenceName)),
    buildCaption('Prior: before the evidence', centerX, layout.priorBar.top - CAPTION_OFFSET_PX),
    buildCaption(
      `Posterior: shares of the shaded area, ${evidenceName}`,
      centerX,
      layout.posteriorBar.bottom + CAPTION_OFFSET_PX,
    ),
  ];
}
