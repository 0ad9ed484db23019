import { GPX_LIMITS, type GpxDescription, type GpxDocument, type GpxPoint } from './gpx-document';
import { GpxParseAbort } from './gpx-error';
import { parsePosition, parseTime } from './gpx-values';

type Attributes = Record<string, string>;

/**
 * Reads one XML element. An element whose parent returns no reader is skipped with its whole
 * subtree, so a `name` or `time` inside `extensions` or `link` is never taken for a field.
 */
export interface ElementReader {
  openChild?: (name: string, attributes: Attributes) => ElementReader | undefined;
  readText?: (text: string) => void;
}

function openDescriptionField(target: GpxDescription, name: string): ElementReader | undefined {
  if (name === 'name') return { readText: (text) => (target.name = text) };
  if (name === 'desc') return { readText: (text) => (target.description = text) };
  // Garmin devices keep the user's note in `cmt`.
  if (name === 'cmt') return { readText: (text) => (target.description ??= text) };
  return undefined;
}

function openTimeField(point: GpxPoint, name: string): ElementReader | undefined {
  return name === 'time' ? { readText: (text) => (point.time = parseTime(text)) } : undefined;
}

/** Returns the reader of the `gpx` element, which appends to `document` and enforces the limits. */
export function createRootReader(document: GpxDocument): ElementReader {
  let pointCount = 0;
  let lineCount = 0;

  function countLine(): void {
    if (++lineCount > GPX_LIMITS.lineCount)
      throw new GpxParseAbort('tooManyLines', GPX_LIMITS.lineCount);
  }

  function openPoint(points: GpxPoint[], attributes: Attributes): ElementReader {
    if (++pointCount > GPX_LIMITS.pointCount)
      throw new GpxParseAbort('tooManyPoints', GPX_LIMITS.pointCount);
    const point = { ...parsePosition(attributes), time: null };
    points.push(point);
    return { openChild: (name) => openTimeField(point, name) };
  }

  function openWaypoint(attributes: Attributes): ElementReader {
    const waypoint = { ...parsePosition(attributes), name: null, description: null, time: null };
    if (document.waypoints.push(waypoint) > GPX_LIMITS.waypointCount)
      throw new GpxParseAbort('tooManyWaypoints', GPX_LIMITS.waypointCount);
    return {
      openChild: (name) => openTimeField(waypoint, name) ?? openDescriptionField(waypoint, name)
    };
  }

  function openRoute(): ElementReader {
    countLine();
    const route = { name: null, description: null, points: [] };
    document.routes.push(route);
    return {
      openChild: (name, attributes) =>
        name === 'rtept' ? openPoint(route.points, attributes) : openDescriptionField(route, name)
    };
  }

  function openSegment(segments: GpxPoint[][]): ElementReader {
    countLine();
    const points: GpxPoint[] = [];
    segments.push(points);
    return {
      openChild: (name, attributes) =>
        name === 'trkpt' ? openPoint(points, attributes) : undefined
    };
  }

  function openTrack(): ElementReader {
    countLine();
    const track = { name: null, description: null, segments: [] };
    document.tracks.push(track);
    return {
      openChild: (name) =>
        name === 'trkseg' ? openSegment(track.segments) : openDescriptionField(track, name)
    };
  }

  return {
    openChild(name, attributes) {
      if (name === 'wpt') return openWaypoint(attributes);
      if (name === 'rte') return openRoute();
      return name === 'trk' ? openTrack() : undefined;
    }
  };
}
