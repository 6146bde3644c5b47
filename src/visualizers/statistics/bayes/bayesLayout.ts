import { sumValues } from '@/math/scalars';

import type { Size } from '../../model/view';
import { convertLikelihood, listAllPriors, type BayesData } from './bayesProblem';

/** The part of a bar that one cause takes. */
export interface Segment {
  left: number;
  right: number;
  probability: number;
}

export interface Band {
  top: number;
  bottom: number;
}

export interface CauseLayout {
  prior: Segment;
  posterior: Segment;
  /** The probability of what was observed, given this cause. */
  likelihood: number;
  /** The upper edge of the shaded part of the cause's column. */
  shadedTop: number;
}

export interface BayesLayout {
  width: number;
  priorBar: Band;
  columns: Band;
  posteriorBar: Band;
  causes: CauseLayout[];
}

const SIDE_MARGIN_PX = 20;
const CAPTION_HEIGHT_PX = 28;
const BAR_HEIGHT_SHARE = 0.085;
const RIBBON_HEIGHT_SHARE = 0.12;
const COLUMN_GAP_PX = 10;

function splitBar(probabilities: number[], left: number, width: number): Segment[] {
  'worklet';
  return probabilities.map((probability, index) => {
    const segmentLeft = left + width * sumValues(probabilities.slice(0, index));
    return { left: segmentLeft, right: segmentLeft + width * probability, probability };
  });
}

export function layOutBayes(data: BayesData, size: Size): BayesLayout {
  'worklet';
  const left = SIDE_MARGIN_PX;
  const width = size.width - 2 * SIDE_MARGIN_PX;
  const barHeight = BAR_HEIGHT_SHARE * size.height;
  const priorBar = { top: CAPTION_HEIGHT_PX, bottom: CAPTION_HEIGHT_PX + barHeight };
  const posteriorBar = { top: size.height - priorBar.bottom, bottom: size.height - priorBar.top };
  const columns = {
    top: priorBar.bottom + COLUMN_GAP_PX,
    bottom: posteriorBar.top - RIBBON_HEIGHT_SHARE * size.height,
  };

  const priors = listAllPriors(data);
  const likelihoods = data.likelihoods.map((likelihood) => convertLikelihood(data, likelihood));
  const joints = priors.map((prior, index) => prior * likelihoods[index]);
  const total = sumValues(joints);
  const posteriors = joints.map((joint) => (total > 0 ? joint / total : 0));
  const posteriorSegments = splitBar(posteriors, left, width);
  const causes = splitBar(priors, left, width).map((prior, index) => ({
    prior,
    posterior: posteriorSegments[index],
    likelihood: likelihoods[index],
    shadedTop: columns.bottom - likelihoods[index] * (columns.bottom - columns.top),
  }));
  return { width, priorBar, columns, posteriorBar, causes };
}
