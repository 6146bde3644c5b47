import { formatSetExpression } from '@/math/logic/formatFormula';
import { getRegionSize, getTermSign, type SetSizes } from '@/math/logic/inclusionExclusion';
import { buildSumOfProducts, findMinimalCover } from '@/math/logic/minimalCover';
import { isImplicationValid, listTrueAssignments } from '@/math/logic/truthValues';
import { sumValues } from '@/math/scalars';

import type { Readout, ReadoutFigure, ReadoutMessage, ReadoutTable } from '../../model/readout';
import { formatYesNo } from '../../parts/readoutValues';
import { describeRegion, type Shading, type VennDiagram, type VennProblem } from './vennModel';

export function formatSimplestExpression(values: boolean[], setNames: string[]): string {
  return formatSetExpression(buildSumOfProducts(findMinimalCover(values), setNames));
}

function formatSizeName(intersection: string): string {
  return `|${[...intersection].join('∩')}|`;
}

function compareShadings({
  setNames,
  regions,
  shadings,
  differingRegions,
}: VennDiagram): ReadoutMessage {
  if (differingRegions.length === 0) {
    return { tone: 'success', title: 'Always equal', detail: 'X and Y shade the same regions.' };
  }
  const [region] = differingRegions;
  const [shaded, unshaded] = shadings[0].values[regions.indexOf(region)]
    ? shadings
    : [shadings[1], shadings[0]];
  const inclusion = isImplicationValid(unshaded.values, shaded.values)
    ? ` Still, ${unshaded.name} ⊆ ${shaded.name}.`
    : '';
  return {
    tone: 'warning',
    title: 'Not an identity',
    detail: `An element in ${describeRegion(region, setNames.length)} is in ${shaded.name} but not ${unshaded.name}.${inclusion}`,
  };
}

function getShadingMessage(diagram: VennDiagram): ReadoutMessage | undefined {
  const { values } = diagram.shadings[0];
  if (diagram.shadings.length > 1) {
    return compareShadings(diagram);
  }
  if (!values.includes(true)) {
    return { tone: 'info', title: 'Always empty', detail: 'X = ∅, whatever the sets are.' };
  }
  if (!values.includes(false)) {
    return { tone: 'info', title: 'Everything', detail: 'X = U, whatever the sets are.' };
  }
  return undefined;
}

function buildRegionTable(
  { setNames, regions, intersections, shadings }: VennDiagram,
  regionSizes?: number[],
): ReadoutTable {
  const rows = [...intersections, ''].map((region) => {
    const index = regions.indexOf(region);
    return [
      describeRegion(region, setNames.length),
      ...shadings.map(({ values }) => formatYesNo(values[index])),
      ...(regionSizes ? [String(regionSizes[index])] : []),
    ];
  });
  const columnLabels = [
    'In',
    ...shadings.map(({ name }) => name),
    ...(regionSizes ? ['Size'] : []),
  ];
  return { title: 'Regions', columnLabels, rows };
}

function getShadeReadout(diagram: VennDiagram): Readout {
  const { setNames, shadings, differingRegions } = diagram;
  const figures = shadings.map(({ name, color, values }): ReadoutFigure => ({
    label: `Regions in ${name}`,
    value: String(listTrueAssignments(values).length),
    color,
  }));
  const unshadedCount = shadings[0].values.filter((isShaded) => !isShaded).length;
  figures.push(
    shadings.length > 1
      ? { label: 'Differ', value: String(differingRegions.length) }
      : { label: 'Regions outside X', value: String(unshadedCount) },
  );
  return {
    figures,
    message: getShadingMessage(diagram),
    details: shadings.map(({ name, color, values }) => ({
      label: `${name} as a union`,
      value: formatSimplestExpression(values, setNames),
      color,
    })),
    tables: [buildRegionTable(diagram)],
  };
}

function explainTerm(intersection: string, isFirst: boolean): string {
  const name = formatSizeName(intersection);
  if (intersection.length === 3) {
    return `The centre was added three times and removed three times, so add ${name} back.`;
  }
  if (intersection.length === 2) {
    return `|${intersection[0]}| and |${intersection[1]}| both counted their overlap, so subtract ${name}.`;
  }
  return isFirst
    ? `To count the union, start with ${name}. Each region shows how often it has been counted.`
    : `Add ${name} to reach its new elements, though this counts its overlaps again.`;
}

function listTermSteps(intersections: string[], sizes: SetSizes): string[] {
  let total = 0;
  return intersections.map((intersection, index) => {
    const sign = getTermSign(intersection);
    const sum = `${total} ${sign > 0 ? '+' : '−'} ${sizes[intersection]}`;
    total += sign * sizes[intersection];
    const totalName = index === intersections.length - 1 ? 'The union has' : 'So far:';
    return `${explainTerm(intersection, index === 0)} ${totalName} ${index === 0 ? total : `${sum} = ${total}`}.`;
  });
}

function getCountReadout({ state, prepared }: VennProblem): Readout {
  const { setNames, regions, intersections, shadings } = prepared;
  const regionSizes = regions.map((region) => getRegionSize(region, regions, state.values));
  const getShadedSize = ({ values }: Shading): number =>
    sumValues(regionSizes.filter((_, index) => values[index]));
  const figures: ReadoutFigure[] = [
    ...shadings.map((shading) => ({
      label: `|${shading.name}|`,
      value: String(getShadedSize(shading)),
      color: shading.color,
    })),
    { label: `|${setNames.join('∪')}|`, value: String(state.values.U - regionSizes[0]) },
    ...(shadings.length === 1 ? [{ label: 'In no set', value: String(regionSizes[0]) }] : []),
  ];
  const negativeIndex = regionSizes.findIndex((size) => size < 0);
  if (negativeIndex !== -1) {
    const region = describeRegion(regions[negativeIndex], setNames.length);
    return {
      figures: figures.map((figure) => ({ ...figure, value: '–' })),
      message: {
        tone: 'warning',
        title: 'Impossible sizes',
        detail: `They leave −${-regionSizes[negativeIndex]} in ${region}.`,
      },
      tables: [buildRegionTable(prepared)],
      // The steps stay, without totals, so that the sliders below them do not jump during a drag.
      steps: [
        ...intersections.map((intersection, index) => explainTerm(intersection, index === 0)),
        'Fill in the regions from the centre outwards. One comes out negative, so no such sets exist.',
      ],
    };
  }
  const exactCounts = setNames.map((_, index) => {
    const sizes = regionSizes.filter(
      (_size, regionIndex) => regions[regionIndex].length === index + 1,
    );
    return { label: `In exactly ${index + 1}`, value: String(sumValues(sizes)) };
  });
  return {
    figures,
    message: getShadingMessage(prepared),
    details: exactCounts,
    tables: [buildRegionTable(prepared, regionSizes)],
    steps: [
      ...listTermSteps(intersections, state.values),
      `Fill in the regions from the centre outwards. They do not overlap, so the shaded ones add to |X| = ${getShadedSize(shadings[0])}.`,
    ],
  };
}

export function getVennReadout(problem: VennProblem): Readout {
  return problem.state.data.mode === 'count'
    ? getCountReadout(problem)
    : getShadeReadout(problem.prepared);
}
