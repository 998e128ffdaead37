/** FNV-1a. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash;
}

/** A number in [0, 1) that depends only on `seed` and `index`, so any day can be computed alone. */
export function getRandom(seed: number, index: number): number {
  let hash = seed ^ Math.imul(index, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Splits an integer in proportion to `weights`. The parts sum to exactly `total`. */
export function splitCount(total: number, weights: readonly number[]): number[] {
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  let cumulativeWeight = 0;
  let assignedCount = 0;
  return weights.map((weight) => {
    cumulativeWeight += weight;
    const cumulativeCount = weightSum > 0 ? Math.round((total * cumulativeWeight) / weightSum) : 0;
    const count = cumulativeCount - assignedCount;
    assignedCount = cumulativeCount;
    return count;
  });
}
