const DECIMAL = String.raw`-?\d{1,3}(?:\.\d+)?`;
const LAT = `(?<lat>${DECIMAL})`;
const LON = `(?<lon>${DECIMAL})`;
const PAIR = String.raw`${LAT},[+ ]?${LON}(?![\d.])`;

const LINK_PATTERN = /(?:geo:|https?:\/\/|www\.|maps\.(?:google|apple)\.)\S*/gi;
/** The viewport of a route or a search result can be centred kilometres from the destination. */
const RESULT_PAGE_PATTERN = /\/(?:dir|directions|place|search)[/?]/i;

const compilePatterns = (sources: string[]) => sources.map((source) => new RegExp(source, 'i'));

const MARKER_PATTERNS = compilePatterns([
  `!3d${LAT}!4d${LON}`,
  `[?&]mlat=${LAT}&mlon=${LON}`,
  `[?&](?:q|query|destination|daddr|coordinate|pin)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  // The last stop of a route on Google Maps, then on OpenStreetMap.
  String.raw`/dir/(?:[^/@\s]*/)+${PAIR}/?(?:$|[@?\s]|data=)`,
  String.raw`[?&]route=[^&#\s]*;${PAIR}`,
  `[?&]lat=${LAT}&(?:lon|lng)=${LON}`,
  `[?&]ll=${PAIR}`,
  // Android writes `geo:0,0?q=…` for a search that has no position.
  String.raw`geo: ?(?!0,0\?)${PAIR}`
]);

const VIEWPORT_PATTERNS = compilePatterns([
  `/@${PAIR}`,
  String.raw`#(?:map=)?[\d.]{1,8}/${LAT}/${LON}`,
  String.raw`geoportail\.gouv\.fr/carte\?c=${LON},${LAT}`
]);

export function removeLinks(text: string): string {
  return text.replace(LINK_PATTERN, '');
}

/** Returns `latitude; longitude` from a `geo:` URI or a map URL, or null if it has no position. */
export function extractLinkCoordinates(text: string): string | null {
  const decodedText = text.replace(/%2C/gi, ',').replace(/%3B/gi, ';').replace(/%20/g, ' ');
  const viewportPatterns = RESULT_PAGE_PATTERN.test(text) ? [] : VIEWPORT_PATTERNS;
  for (const pattern of [...MARKER_PATTERNS, ...viewportPatterns]) {
    const groups = pattern.exec(decodedText)?.groups;
    if (groups) return `${groups.lat}; ${groups.lon}`;
  }
  return null;
}
