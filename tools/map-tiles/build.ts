import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import { createBaseLayers } from './base-layers';
import { FOREST } from './forest';
import { readGeodata } from './geodata';
import { createLabelLayers } from './label-layers';
import { createManifest } from './manifest';
import { serializeMbtiles } from './mbtiles';
import { renderTiles, type Tile } from './render-tiles';
import { createScene, smoothGeodata } from './scene';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/map');
const MAX_FILE_SIZE_BYTES = 15_000_000;

async function buildMap(geodataDirectory: string | undefined): Promise<void> {
  if (!geodataDirectory) throw new Error('usage: npm run map:build -- <geodata_directory>');
  const geodata = readGeodata(geodataDirectory);
  const manifestPath = path.join(OUTPUT_DIRECTORY, FOREST.manifestFileName);
  const manifestText = await format(JSON.stringify(createManifest(geodata)), {
    ...(await resolveConfig(manifestPath)),
    parser: 'json'
  });

  const smoothedGeodata = smoothGeodata(geodata);
  const tiles: Tile[] = [];
  for (let zoom = FOREST.minZoom; zoom <= FOREST.maxZoom; zoom++) {
    const scene = createScene(smoothedGeodata, zoom);
    const labels = createLabelLayers(scene);
    for await (const tile of renderTiles(scene, [...createBaseLayers(scene), ...labels.drawables]))
      tiles.push(tile);
    console.log(
      `zoom ${zoom}: ${labels.junctionLabelCount} of ${scene.junctions.length} junctions labelled`
    );
  }

  const bytes = serializeMbtiles(geodata.outline.name, tiles);
  if (bytes.length > MAX_FILE_SIZE_BYTES) {
    throw new RangeError(
      `tile file size must be at most ${MAX_FILE_SIZE_BYTES} bytes, received ${bytes.length}`
    );
  }
  writeFileSync(path.join(OUTPUT_DIRECTORY, FOREST.tileFileName), bytes);
  writeFileSync(manifestPath, manifestText);
  console.log(`${FOREST.tileFileName}: ${tiles.length} tiles, ${bytes.length} bytes`);
}

buildMap(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
