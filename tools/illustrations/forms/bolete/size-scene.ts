import { parseColor } from '../../core/color';
import { createRandom, TAU } from '../../core/math';
import type { Pose } from '../../fungus/shape';
import type { BoleteMorphology } from '../../morphology/bolete';
import { createCamera } from '../../render/camera';
import { createTriangleMesh, type Mesh } from '../../render/mesh';
import type { Scene } from '../../render/renderer';
import { KEY_DIRECTION } from '../../scene/framing';
import { applyVertexColor } from '../../scene/ground-cover';
import { createColoredVertex } from '../../scene/strand';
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
/** Far enough in front of the specimen to escape its shadow, which would reveal the separate strokes. */
const STROKE_DEPTH = 60;
const OUTLINE_VERTEX_COUNT = 48;
const SPECIMEN_X = 7;
const VIEW_HEIGHT = 22;
/** So long that the strokes and the specimen have the same scale. */
const ORTHOGRAPHIC_FOCAL_LENGTH = 200;

function createStrokeMesh(strokes: Stroke[], color: string): Mesh {
  const strokeColor = parseColor(color);
  const createVertex = (x: number, y: number) =>
    createColoredVertex([x, y, STROKE_DEPTH], strokeColor);
  const vertices = strokes.flatMap(([startX, startY, endX, endY, radius]) => {
    const outline = Array.from({ length: OUTLINE_VERTEX_COUNT }, (_, index) => {
      const x = radius * Math.cos((index / OUTLINE_VERTEX_COUNT) * TAU);
      const y = radius * Math.sin((index / OUTLINE_VERTEX_COUNT) * TAU);
      const isEnd = x * (endX - startX) + y * (endY - startY) > 0;
      return isEnd ? createVertex(endX + x, endY + y) : createVertex(startX + x, startY + y);
    });
    return outline.flatMap((vertex, index) => [
      createVertex(startX, startY),
      vertex,
      outline[(index + 1) % outline.length]
    ]);
  });
  return createTriangleMesh(vertices, applyVertexColor, vertices.length);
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
      createStrokeMesh(HAND_STROKES, '#d8c19c'),
      createStrokeMesh(dimensionLine, '#8a5a24')
    ],
    camera: createCamera([0, 10, 0], VIEW_HEIGHT, 0, ORTHOGRAPHIC_FOCAL_LENGTH),

    rig: { keyDirection: KEY_DIRECTION, center: [SPECIMEN_X, y / 2, 0], radius: 0.6 * y }
  };
}
