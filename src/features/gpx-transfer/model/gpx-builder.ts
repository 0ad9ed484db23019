import {
  GPX_CREATOR,
  GPX_LIMITS,
  type GpxDescription,
  type GpxDocument,
  type GpxPoint
} from './gpx-document';
import { GpxParseAbort } from './gpx-error';
import { parsePosition, parseTime } from './gpx-values';
import { convertHtmlToText } from './html-text';

type Attributes = Record<string, string>;

/**
 * Reads one XML element. An element whose parent returns no reader is skipped with its whole
 * subtree, so a `name` or `time` inside `extensions` or `link` is never taken for a field.
 */
export interface ElementReader {
  openChild?: (name: string, attributes: Attributes) => ElementReader | undefined;
  readText?: (text: string) => void;
  /** By default, a child with a foreign namespace prefix is skipped. */
  acceptsAnyPrefix?: boolean;
}

/** Exporters fill `cmt` and `desc` with two texts, with one text twice, or with the name. */
function appendDescription(target: GpxDescription, text: string): void {
  const { name, description } = target;
  if (text === '' || text === description) return;
  if (description === null || description === name) target.description = text;
  else if (text !== name) target.description = `${description}\n\n${text}`;
}

function openTimeField(point: GpxPoint, name: string): ElementReader | undefined {
  return name === 'time' ? { readText: (text) => (point.time = parseTime(text)) } : undefined;
}

/** Returns the reader of the `gpx` element, which appends to `document` and enforces the limits. */
export function createRootReader(document: GpxDocument, { creator }: Attributes): ElementReader {
  let pointCount = 0;
  let lineCount = 0;
  // OsmAnd names the file and not its track.
  let documentName: string | null = null;

  function openDescriptionField(target: GpxDescription, name: string): ElementReader | undefined {
    if (name === 'name') return { readText: (text) => (target.name = text) };
    if (name !== 'desc' && name !== 'cmt') return undefined;
    return {
      readText: (text) =>
        appendDescription(target, creator === GPX_CREATOR ? text : convertHtmlToText(text))
    };
  }

  function openDocumentName(name: string): ElementReader | undefined {
    return name === 'name' ? { readText: (text) => (documentName = text) } : undefined;
  }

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

  /** Garmin stores the path between two route points as `rpt` extensions of the first. */
  function openRouteExtension(points: GpxPoint[]): ElementReader {
    return {
      acceptsAnyPrefix: true,
      openChild: (name, attributes) =>
        name === 'rpt' ? openPoint(points, attributes) : openRouteExtension(points)
    };
  }

  function openRoutePoint(points: GpxPoint[], attributes: Attributes): ElementReader {
    const pointReader = openPoint(points, attributes);
    return {
      openChild: (name, childAttributes) =>
        name === 'extensions'
          ? openRouteExtension(points)
          : pointReader.openChild?.(name, childAttributes)
    };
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
    const route = { name: documentName, description: null, points: [] };
    document.routes.push(route);
    return {
      openChild: (name, attributes) =>
        name === 'rtept'
          ? openRoutePoint(route.points, attributes)
          : openDescriptionField(route, name)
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
    const track = { name: documentName, description: null, segments: [] };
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
      if (name === 'trk') return openTrack();
      // GPX 1.0 has no `metadata` element around the name.
      return name === 'metadata' ? { openChild: openDocumentName } : openDocumentName(name);
    }
  };
}
