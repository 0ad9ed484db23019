export * from './api/poi-api';
export * from './model';
export { POI_KIND_ICONS, PoiSummary } from './ui/PoiSummary';
export { useNameErrorMessage } from './ui/use-name-error-message';
export { usePois } from './ui/use-pois';
