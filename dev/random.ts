import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

/** Returns a seeded function that draws integers from `min` to `max`, both included. */
export function createIntegerGenerator(
  seed: number,
): (min: number, max: number) => number {
  const generator = mersenne(seed);
  return (min, max) => uniformInt(generator, min, max);
}
