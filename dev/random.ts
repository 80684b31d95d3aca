import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

/** Generates an integer from `min` to `max`, both included. */
export type IntegerGenerator = (min: number, max: number) => number;

export function createIntegerGenerator(seed: number): IntegerGenerator {
  const generator = mersenne(seed);
  return (min, max) => uniformInt(generator, min, max);
}
