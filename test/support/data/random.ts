export interface RandomGenerator {
  /** Uniform in [0, 1). */
  getFraction(): number;
  /** Uniform in [minimum, maximum]. */
  getInteger(minimum: number, maximum: number): number;
  /** Normal with mean 0. */
  getGaussian(standardDeviation: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A seeded xorshift32 generator, for reproducible demo, test and benchmark data. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = Math.imul(seed + 1, 0x9e3779b1) || 1;
  function getFraction(): number {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (Math.imul(state, 0x2545f491) >>> 0) / 2 ** 32;
  }
  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }
  return {
    getFraction,
    getInteger,
    getGaussian: standardDeviation =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(1 - getFraction())) *
      Math.cos(2 * Math.PI * getFraction()),
    pickItem: items => items[getInteger(0, items.length - 1)]!,
  };
}
