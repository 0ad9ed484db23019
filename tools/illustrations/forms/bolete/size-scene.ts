import { copyColor, parseColor } from '../../core/color';
import { createRandom, TAU } from '../../core/math';
import type { Pose } from '../../fungus/shape';
import type { BoleteMorphology } from '../../morphology/bolete';
import { createCamera } from '../../render/camera';
import { createGridMesh, type Material, type Mesh } from '../../render/mesh';
import type { Scene } from '../../render/renderer';
import { KEY_DIRECTION } from '../../scene/framing';
import type { SceneRequest } from '../scene-request';
import { createWholeSpecimen } from './body';
import { createShape } from './shape';

/** A flat line with round ends, in centimetres. */
type Stroke = [startX: number, startY: number, endX: number, endY: number, radius: number];

/** An adult hand, 18 cm from the wrist to the fingertips and 8.5 cm across the palm. */
const HAND_STROKES: Stroke[] = [
  [-9.6, -4, -9.6, 3, 2.9],
  [-10.4, 4.4, -10.9, 8.2, 2.7],
  [-8.6, 4.2, -8, 8.6, 2.7],
  [-12.7, 8.6, -14.2, 14.4, 0.85],
  [-10.7, 9, -11.4, 17, 0.95],
  [-8.5, 9, -8.7, 18, 1],
  [-6.3, 9, -5.9, 17, 0.98],
  [-7.4, 3.6, -4, 6.8, 1.5],
  [-3.9, 6.9, -2.6, 9.8, 1.08]
];
const SPECIMEN_X = 7;
const VIEW_HEIGHT = 22;

function createStrokeMeshes(strokes: Stroke[], color: string): Mesh[] {
  const strokeColor = parseColor(color);
  const material: Material = (_point, surface) => copyColor(surface.color, strokeColor);
  return strokes.map(([startX, startY, endX, endY, radius]) =>
    createGridMesh(
      { columnCount: 48, rowCount: 1, material, occluderStride: 0, isTwoSided: true },
      (u, v) => {
        const angle = u * TAU;
        const isEnd = Math.cos(angle) * (endX - startX) + Math.sin(angle) * (endY - startY) > 0;
        const x = (isEnd ? endX : startX) + radius * Math.cos(angle);
        const y = (isEnd ? endY : startY) + radius * Math.sin(angle);
        return {
          position: [x + v * ((startX + endX) / 2 - x), y + v * ((startY + endY) / 2 - y), 0],
          attributes: [0, 0, 0, 0, 0]
        };
      }
    )
  );
}

/** A mature specimen beside a hand, at one scale for every species, with its cap width marked. */
export function createSizeScene({ id, morphology }: SceneRequest<BoleteMorphology>): Scene {
  const pose: Pose = {
    position: [SPECIMEN_X, 0.6, 0],
    age: 1,
    basePitch: 0,
    capPitch: -0.12,
    baseRoll: 0,
    capRoll: 0
  };
  const shape = createShape(morphology, pose, createRandom(`${id}:size`));
  const left = SPECIMEN_X - shape.capRadius;
  const right = SPECIMEN_X + shape.capRadius;
  const y = shape.marginY + shape.capHeight + 2;
  const dimensionLine: Stroke[] = [
    [left, y, right, y, 0.11],
    [left, y - 0.55, left, y + 0.55, 0.11],
    [right, y - 0.55, right, y + 0.55, 0.11]
  ];
  return {
    meshes: [
      ...createWholeSpecimen(shape),
      ...createStrokeMeshes(HAND_STROKES, '#e2cca8'),
      ...createStrokeMeshes(dimensionLine, '#8a5a24')
    ],
    camera: createCamera([0, 10, 0], VIEW_HEIGHT, 0, 8),
    // The shadow maps cover only the specimen, which keeps the strokes evenly lit.
    rig: { keyDirection: KEY_DIRECTION, center: [SPECIMEN_X, y / 2, 0], radius: 0.6 * y }
  };
}
