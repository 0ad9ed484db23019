import { sampleSmoothNoise } from '../../core/noise';
import type { LobedHeadMorphology } from '../../morphology/other-forms';
import { createVertex, type SurfaceFunction } from '../solid/solid';

/** A sheet folded over the stipe apex: two lobes rise along x and the flanks hang down. */
export function createSaddleSurface(
  { width, height, wrinkles = 0.3 }: LobedHeadMorphology,
  seed: number,
  side: number
): SurfaceFunction {
  return (angle, t) => {
    const s = Math.sin((t * Math.PI) / 2) * (1 + 0.1 * Math.sin(angle * 3 + seed));
    const along = s * Math.sin(angle),
      across = s * Math.cos(angle);
    const fold =
      sampleSmoothNoise(along * 1.7 + seed, 0, across * 1.7) +
      0.45 * sampleSmoothNoise(along * 3.6, seed, across * 3.6);
    const relief = (0.04 + 0.17 * wrinkles) * fold * s + side * 0.022 * Math.sqrt(1 - t ** 6);
    const flank = Math.tanh(across * 2.6);
    const x = along * (0.5 + 0.2 * across * across + 0.06 * fold * wrinkles) * width;
    const y =
      height *
        (0.68 +
          0.3 * Math.sin(2.1 * along) ** 2 * (1 + 0.4 * Math.sin(seed) * along) -
          0.85 * Math.abs(across) ** 1.5) +
      relief * width * (1 - 0.7 * Math.abs(flank));
    return createVertex(
      [x, y, flank * width * (0.3 + 0.14 * across * across + relief)],
      1,
      Math.max(0, -0.3 * fold * wrinkles)
    );
  };
}
