import type { FunctionName } from '../expression/expressionTree';
import {
  createComplex,
  createFromPolar,
  divideComplex,
  getArgument,
  getModulus,
  multiplyComplex,
  raiseToIntegerPower,
  scaleComplex,
  type Complex,
} from './complexNumber';

/** Beyond this real part, tanh is ±1 in doubles, while sinh and cosh can overflow. */
const TANH_SATURATION = 300;

/** Logarithms and square roots take their principal values. */
export function applyComplexFunction(name: FunctionName, z: Complex): Complex {
  'worklet';
  const { re, im } = z;
  switch (name) {
    case 'exp':
      return createFromPolar(Math.exp(re), im);
    case 'sin':
      return { re: Math.sin(re) * Math.cosh(im), im: Math.cos(re) * Math.sinh(im) };
    case 'cos':
      return { re: Math.cos(re) * Math.cosh(im), im: -Math.sin(re) * Math.sinh(im) };
    case 'sinh':
      return { re: Math.sinh(re) * Math.cos(im), im: Math.cosh(re) * Math.sin(im) };
    case 'cosh':
      return { re: Math.cosh(re) * Math.cos(im), im: Math.sinh(re) * Math.sin(im) };
    case 'tanh':
      return Math.abs(re) > TANH_SATURATION
        ? createComplex(Math.sign(re))
        : divideComplex(applyComplexFunction('sinh', z), applyComplexFunction('cosh', z));
    case 'tan': {
      // tan z = −i·tanh(iz)
      const rotated = applyComplexFunction('tanh', { re: -im, im: re });
      return { re: rotated.im, im: -rotated.re };
    }
    case 'ln':
      return { re: Math.log(getModulus(z)), im: getArgument(z) };
    case 'log':
      return scaleComplex(applyComplexFunction('ln', z), Math.LOG10E);
    case 'sqrt':
      return createFromPolar(Math.sqrt(getModulus(z)), getArgument(z) / 2);
    case 'abs':
      return createComplex(getModulus(z));
  }
}

export function isRealInteger(z: Complex): boolean {
  'worklet';
  return z.im === 0 && z.re % 1 === 0;
}

/** Returns the principal value of `base` to the power `exponent`. */
export function raiseToComplexPower(base: Complex, exponent: Complex): Complex {
  'worklet';
  if (isRealInteger(exponent)) {
    if (base.im === 0 && exponent.re >= 0) {
      return { re: base.re ** exponent.re, im: 0 };
    }
    return exponent.re === 2 ? multiplyComplex(base, base) : raiseToIntegerPower(base, exponent.re);
  }
  if (base.re === 0 && base.im === 0) {
    return exponent.re > 0 ? base : createComplex(NaN, NaN);
  }
  return applyComplexFunction('exp', multiplyComplex(exponent, applyComplexFunction('ln', base)));
}
