export { usePoiDeletion } from './state/use-poi-deletion';
export type { PoiFormRequest } from './state/use-poi-form';
export { NearbyFindsHint } from './ui/NearbyFindsHint';
export { PoiCard, SpeciesPoisSection } from './ui/poi-cards';
export { usePoiFormSheet } from './ui/PoiFormSheet';
export { PoisByDistance } from './ui/PoisByDistance';
