import { isClose, readChoiceValues } from './choices';

/** Tests whether the variables in `scope` satisfy every equation, such as "$a=2b$", in `text`. */
export function satisfiesEquations(text, scope) {
  return [...text.matchAll(/\$([^$]+)\$/g)].every(([, equation]) => {
    const sides = equation.split('=').flatMap((side) => readChoiceValues(`$${side}$`, scope));
    return sides.every((side) => isClose(side, sides[0]));
  });
}
