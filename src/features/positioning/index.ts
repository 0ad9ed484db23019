export * from './model';
export {
  locationAccessSlice,
  selectLocationStatus,
  updateLocationAccess,
  type LocationRootState
} from './state/location-access-slice';
export { useCoarsePosition } from './state/use-coarse-position';
export { useLocationStatus } from './state/use-location-status';
export {
  usePosition,
  usePositionSelector,
  usePositionStore,
  usePositionWatch,
  useSharedPosition
} from './state/use-position';
export { useIsForeground, useIsScreenVisible } from './state/use-visibility';
export { CopyableCoordinates } from './ui/CopyableCoordinates';
export { GpsBadge } from './ui/GpsBadge';
export { LocationNotice } from './ui/LocationNotice';
export { useCoordinateFormatter } from './ui/use-coordinate-formatter';
