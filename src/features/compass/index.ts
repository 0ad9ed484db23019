export { useCompass, useHeadingSelector, type Compass } from './state/use-compass';
export { CompassHint } from './ui/CompassHint';
export { CompassView } from './ui/CompassView';
export { TrackPlot } from './ui/TrackPlot';
export { useBearingFormatter } from './ui/use-bearing-formatter';
