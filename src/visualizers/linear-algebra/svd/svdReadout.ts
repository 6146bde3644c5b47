import { decomposePlanarMatrix } from '@/math/linear/planarSingularValues';
import { applyMatrix, computeNorm } from '@/math/linear/realMatrix';
import { sumLeadingTerms } from '@/math/linear/singularValues';
import { formatSubscript } from '@/math/unicodeScripts';

import type { Readout, ReadoutFigure, ReadoutMessage } from '../../model/readout';
import { composeSentence } from '../../parts/composeSentence';
import { IMAGE_COLOR } from '../inputVector';
import { getTermCount, showsStages, VALUE_COLORS, type SvdProblem } from './svdModel';

function getStageMessage({ state, prepared }: SvdProblem): ReadoutMessage {
  const stage = Math.ceil(state.values.stage);
  if (stage === 0) {
    return { tone: 'info', title: 'Start', detail: 'v₁ and v₂ are perpendicular.' };
  }
  if (stage === 1) {
    return { tone: 'info', title: 'Vᵀ rotates', detail: 'v₁ and v₂ land on the axes.' };
  }
  if (prepared.rank < 2) {
    const shape = prepared.rank === 1 ? 'segment' : 'point';
    return {
      tone: 'warning',
      title: `Rank ${prepared.rank}`,
      detail: `Σ flattens the circle to a ${shape}.`,
    };
  }
  if (stage === 2) {
    return { tone: 'info', title: 'Σ stretches', detail: 'The axes scale by σ₁ and σ₂.' };
  }
  const { isReflection } = decomposePlanarMatrix(state.data.matrix);
  return {
    tone: 'info',
    title: isReflection ? 'U reflects' : 'U rotates',
    detail: 'The axes land on u₁ and u₂.',
  };
}

function buildValueFigure(values: number[], index: number): ReadoutFigure {
  return {
    label: `σ${formatSubscript(index + 1)}`,
    value: values[index],
    color: VALUE_COLORS[index],
  };
}

function getStageReadout(problem: SvdProblem): Readout {
  const { values, details, tables } = problem.prepared;
  const { angle } = problem.state.values;
  const image = applyMatrix(problem.state.data.matrix, [Math.cos(angle), Math.sin(angle)]);
  return {
    figures: [
      buildValueFigure(values, 0),
      buildValueFigure(values, 1),
      { label: 'Length of Ax', value: computeNorm(image), color: IMAGE_COLOR },
    ],
    message: getStageMessage(problem),
    details,
    tables,
  };
}

function getLowRankReadout(problem: SvdProblem): Readout {
  const { values, rank, details, tables } = problem.prepared;
  const termCount = getTermCount(problem);
  const keptPercentage = 100 * (computeNorm(values.slice(0, termCount)) / computeNorm(values)) ** 2;
  const approximation = sumLeadingTerms(problem.prepared, termCount);
  return {
    figures: [
      buildValueFigure(values, 0),
      { label: 'Rank', value: String(rank) },
      { label: 'Error norm', value: computeNorm(values.slice(termCount)), color: 'accent' },
    ],
    message:
      termCount >= rank
        ? { tone: 'success', title: 'Exact', detail: 'These terms add up to A.' }
        : {
            tone: 'info',
            title: `Best rank ${termCount}`,
            detail: composeSentence`keeps ${keptPercentage}% of Σσ²`,
          },
    details,
    tables: [{ title: 'Sum of the kept terms', rows: approximation }, ...tables],
  };
}

export function getReadout(problem: SvdProblem): Readout {
  return showsStages(problem.state.data) ? getStageReadout(problem) : getLowRankReadout(problem);
}
