export { findNearestLandmarks, type LandmarkSource } from './model/landmarks';
export {
  changeGuidance,
  guidanceSlice,
  selectGuidance,
  type GuidanceState
} from './state/guidance-slice';
export { useOpenGuidance, useTarget, useVisibleTrackSegments } from './state/use-guidance';
export { useReturnPoints } from './state/use-return-points';
export { GuidanceSummary } from './ui/GuidanceSummary';
export { ReturnChips } from './ui/ReturnChips';
export { useOffsetFormatter } from './ui/use-offset-formatter';
