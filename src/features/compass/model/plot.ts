import {
  getDistanceMeters,
  getInitialBearing,
  METERS_PER_FOOT,
  METERS_PER_MILE,
  toRadians,
  type Coordinates
} from '@/shared/geo';

export const RING_COUNT = 3;

const MIN_RANGE_M = 45;
const RING_STEP_FACTORS = [1, 2, 2.5, 5, 10];
/** Ring spacing is a round number of the short unit below `limitM`, and of the long unit above. */
const UNIT_LENGTHS = {
  metric: { shortM: 1, longM: 1000, limitM: 1000 },
  imperial: { shortM: METERS_PER_FOOT, longM: METERS_PER_MILE, limitM: 76 }
};

/** Returns the smallest round ring spacing, in metres, whose outer ring reaches `distanceM`. */
export function chooseRingStep(distanceM: number, units: keyof typeof UNIT_LENGTHS): number {
  const { shortM, longM, limitM } = UNIT_LENGTHS[units];
  const minStepM = Math.max(distanceM, MIN_RANGE_M) / RING_COUNT;
  const unitM = minStepM < limitM ? shortM : longM;
  const magnitudeM = unitM * 10 ** Math.floor(Math.log10(minStepM / unitM));
  return magnitudeM * (RING_STEP_FACTORS.find((factor) => factor * magnitudeM >= minStepM) ?? 10);
}

/** Azimuthal equidistant offset from `origin`, north up: x grows eastwards, y southwards. */
export function projectAround(origin: Coordinates, point: Coordinates, pixelsPerMeter: number) {
  const radius = getDistanceMeters(origin, point) * pixelsPerMeter;
  const bearing = toRadians(getInitialBearing(origin, point));
  return { x: radius * Math.sin(bearing), y: -radius * Math.cos(bearing) };
}

/** Keeps about `maxPointCount` evenly spaced points, and both ends of each segment. */
export function decimateSegments(segments: Coordinates[][], maxPointCount: number) {
  const pointCount = segments.reduce((count, segment) => count + segment.length, 0);
  const stride = Math.ceil(pointCount / maxPointCount);
  return segments.map((segment) =>
    segment.filter((_, index) => index % stride === 0 || index === segment.length - 1)
  );
}

/** An SVG path with one subpath a segment, so that a gap in the track stays visible. */
export function createTrackPath(
  origin: Coordinates,
  segments: Coordinates[][],
  pixelsPerMeter: number
): string {
  const createCommand = (point: Coordinates, index: number) => {
    const { x, y } = projectAround(origin, point, pixelsPerMeter);
    return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return segments.map((segment) => segment.map(createCommand).join('')).join('');
}

interface Offset {
  x: number;
  y: number;
}

const MIN_LABEL_SEPARATION = 48;
const ORIGIN: Offset = { x: 0, y: 0 };

const isClearOf = (obstacles: Offset[], { x, y }: Offset) =>
  obstacles.every((other) => Math.hypot(other.x - x, other.y - y) >= MIN_LABEL_SEPARATION);

/** Returns an offset on the ring of `radius` where its label is not taken for a marker's. */
export function positionRingLabel(radius: number, markers: Offset[]): Offset {
  const south = { x: 0, y: radius };
  const candidates = [south, { x: 0, y: -radius }, { x: radius, y: 0 }, { x: -radius, y: 0 }];
  return candidates.find((candidate) => isClearOf(markers, candidate)) ?? south;
}

/** Keeps, in order, the markers whose label covers neither the centre nor an earlier label. */
export function selectLabelledMarkers<Marker extends Offset>(markers: Marker[]): Marker[] {
  const selectedMarkers: Marker[] = [];
  for (const marker of markers) {
    if (isClearOf([ORIGIN, ...selectedMarkers], marker)) selectedMarkers.push(marker);
  }
  return selectedMarkers;
}
