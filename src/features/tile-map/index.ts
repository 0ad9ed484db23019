export { MAP_DIRECTORY } from './api/map-files';
export { useSourceRequest } from './state/use-source-request';
export { useMapCoverage } from './state/use-tile-sources';
export { MapFiles } from './ui/MapFiles';
export { TileMap } from './ui/TileMap';
