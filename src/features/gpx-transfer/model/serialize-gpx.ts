import { GPX_CREATOR, type GpxDescription, type GpxDocument, type GpxPoint } from './gpx-document';

// The complement of the Char production of XML 1.0, which includes unpaired surrogates.
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
// A literal carriage return would be read back as a line feed.
const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&apos;',
  '\r': '&#13;'
};

function escapeText(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTERS, '')
    .replace(/[&<>"'\r]/g, (character) => ENTITIES[character] ?? character);
}

// xsd:decimal has no exponent, which String() writes below 1e-6. Other values keep every digit,
// so that a re-imported point equals the stored one.
function formatDegrees(degrees: number): string {
  return degrees !== 0 && Math.abs(degrees) < 1e-6 ? degrees.toFixed(12) : String(degrees);
}

function serializeDescription({ name, description }: GpxDescription): string {
  return (
    (name ? `<name>${escapeText(name)}</name>` : '') +
    (description ? `<desc>${escapeText(description)}</desc>` : '')
  );
}

function serializePoint(tagName: string, { lat, lon, time }: GpxPoint, content = ''): string {
  const timeElement = time === null ? '' : `<time>${new Date(time).toISOString()}</time>`;
  return `<${tagName} lat="${formatDegrees(lat)}" lon="${formatDegrees(lon)}">${timeElement}${content}</${tagName}>\n`;
}

function serializePoints(tagName: string, points: GpxPoint[]): string {
  return points.map((point) => serializePoint(tagName, point)).join('');
}

function serializeSegment(points: GpxPoint[]): string {
  return `<trkseg>\n${serializePoints('trkpt', points)}</trkseg>\n`;
}

/** Writes GPX 1.1, with elements in the order that its schema requires. */
export function serializeGpx({ waypoints, routes, tracks }: GpxDocument): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>\n',
    `<gpx version="1.1" creator="${GPX_CREATOR}" xmlns="http://www.topografix.com/GPX/1/1">\n`,
    ...waypoints.map((waypoint) => serializePoint('wpt', waypoint, serializeDescription(waypoint))),
    ...routes.map(
      (route) =>
        `<rte>${serializeDescription(route)}\n${serializePoints('rtept', route.points)}</rte>\n`
    ),
    ...tracks.map(
      (track) =>
        `<trk>${serializeDescription(track)}\n${track.segments.map(serializeSegment).join('')}</trk>\n`
    ),
    '</gpx>\n'
  ].join('');
}
