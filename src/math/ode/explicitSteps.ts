/** The right side of y′ = f(x, y). */
export type SlopeFunction = (x: number, y: number) => number;

export function stepByEuler(f: SlopeFunction, x: number, y: number, h: number): number {
  'worklet';
  return y + h * f(x, y);
}

export function stepByHeun(f: SlopeFunction, x: number, y: number, h: number): number {
  'worklet';
  const k1 = f(x, y);
  const k2 = f(x + h, y + h * k1);
  return y + (h * (k1 + k2)) / 2;
}

export function stepByRk4(f: SlopeFunction, x: number, y: number, h: number): number {
  'worklet';
  const halfStep = h / 2;
  const k1 = f(x, y);
  const k2 = f(x + halfStep, y + halfStep * k1);
  const k3 = f(x + halfStep, y + halfStep * k2);
  const k4 = f(x + h, y + h * k3);
  return y + (h * (k1 + 2 * k2 + 2 * k3 + k4)) / 6;
}
