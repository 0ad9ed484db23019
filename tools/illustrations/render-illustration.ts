import { createScene } from './forms';
import type { SceneRequest, SceneView } from './forms/scene-request';
import { postprocessImage } from './render/postprocess';
import { renderScene, type Scene } from './render/renderer';

export interface IllustrationOptions {
  record: Pick<SceneRequest, 'id' | 'morphology' | 'traits'>;
  view: SceneView;
  width: number;
  /** Defaults to three quarters of width. */
  height?: number;
  variant?: number;
  answer?: SceneRequest['answer'];
}

/** RGB pixels; the other fields are sharp's `raw` options. */
export interface Illustration {
  pixels: Buffer;
  width: number;
  height: number;
  channels: 3;
}

/** Depth-of-field radii of the scenes are defined at this image width. */
const REFERENCE_WIDTH = 1200;
const DEFAULT_SUPERSAMPLING = 1.2;
/** Textures alias below this many samples per row, so small images get more supersampling. */
const MINIMUM_SAMPLE_WIDTH = 1000;
const MAXIMUM_SUPERSAMPLING = 2;

export async function renderSceneImage(
  scene: Scene,
  width: number,
  height: number
): Promise<Illustration> {
  const supersampling = Math.max(
    scene.supersampling ?? DEFAULT_SUPERSAMPLING,
    Math.min(MAXIMUM_SUPERSAMPLING, MINIMUM_SAMPLE_WIDTH / width)
  );
  const image = renderScene(
    scene,
    Math.round(width * supersampling),
    Math.round(height * supersampling)
  );
  const focus = scene.focus && {
    ...scene.focus,
    maximumSigma: (scene.focus.maximumSigma * width) / REFERENCE_WIDTH
  };
  return {
    pixels: await postprocessImage(image, focus, width, height),
    width,
    height,
    channels: 3
  };
}

/** Renders one view of a species. Equal options give equal pixels. */
export function renderIllustration(options: IllustrationOptions): Promise<Illustration> {
  const { record, view, width, height = Math.round(width * 0.75), variant = 0, answer } = options;
  const { id, morphology, traits } = record;
  return renderSceneImage(
    createScene({ id, morphology, traits, view, variant, answer, aspectRatio: width / height }),
    width,
    height
  );
}
