const DECIMAL = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${DECIMAL},[+ ]?${DECIMAL}(?![\d.])`;

// Ordered by priority: a link's marker takes precedence over the centre of its viewport.
const LINK_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|query|destination|daddr|coordinate|pin)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `[?&]lat=${DECIMAL}&(?:lon|lng)=${DECIMAL}`,
  `[?&]ll=${PAIR}`,
  // Android writes `geo:0,0?q=…` for a search that has no position.
  String.raw`geo: ?(?!0,0\?)${PAIR}`,
  `/@${PAIR}`,
  String.raw`#(?:map=)?[\d.]{1,8}/${DECIMAL}/${DECIMAL}`
].map((source) => new RegExp(source, 'i'));

export function containsLink(text: string): boolean {
  return /geo:|https?:\/\/|www\./i.test(text);
}

/** Returns `latitude; longitude` from a `geo:` URI or a map URL, or null if it has no position. */
export function extractLinkCoordinates(text: string): string | null {
  const decodedText = text.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  for (const pattern of LINK_PATTERNS) {
    const match = pattern.exec(decodedText);
    if (match) return `${match[1]}; ${match[2]}`;
  }
  return null;
}
