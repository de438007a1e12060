import { createHash } from 'node:crypto';

/** A deterministic sequence of random values. Each actor has its own, so timing cannot mix them. */
export class Random {
  drawCount = 0;

  constructor(seed) {
    this.seed = seed;
  }

  /** Returns a number in [0, 1). */
  drawFraction() {
    this.drawCount += 1;
    const hash = createHash('sha256').update(`${this.seed}/${this.drawCount}`);
    return hash.digest().readUInt32BE() / 2 ** 32;
  }

  drawInteger(min, max) {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  drawBoolean(probability) {
    return this.drawFraction() < probability;
  }

  drawElement(list) {
    return list[this.drawInteger(0, list.length - 1)];
  }

  drawSample(list, size) {
    const remaining = [...list];
    return Array.from(
      { length: Math.min(size, list.length) },
      () => remaining.splice(this.drawInteger(0, remaining.length - 1), 1)[0],
    );
  }
}
