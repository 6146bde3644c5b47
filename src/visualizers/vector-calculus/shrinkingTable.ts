import { scaleIntegral } from '@/math/fields/integralArithmetic';
import { formatCompact } from '@/math/formatNumber';
import type { Integral } from '@/math/quadrature/integralResult';

import type { ReadoutTable } from '../model/readout';
import { formatFieldIntegral } from './fieldReadout';

interface ProbeMeasurement {
  radius: number;
  total: Integral;
  /** `total` per unit of enclosed area or volume. */
  density: Integral;
}

const RADIUS_SHARES = [1, 0.5, 0.1, 0.01];

/** Measures at `radius` first, then at smaller radii. */
export function measureShrinkingProbe(
  radius: number,
  integrate: (radius: number) => Integral,
  getEnclosedSize: (radius: number) => number,
): ProbeMeasurement[] {
  return RADIUS_SHARES.map((share) => {
    const total = integrate(share * radius);
    const density = scaleIntegral(total, 1 / getEnclosedSize(share * radius));
    return { radius: share * radius, total, density };
  });
}

export function buildShrinkingTable(
  measurements: ProbeMeasurement[],
  totalLabel: string,
  densityLabel: string,
): ReadoutTable {
  return {
    title: 'As the radius shrinks',
    columnLabels: ['Radius', totalLabel, densityLabel],
    rows: measurements.map(({ radius, total, density }) => [
      formatCompact(radius),
      formatFieldIntegral(total),
      formatFieldIntegral(density),
    ]),
  };
}
