import { SEPARATOR_TOKEN, tokenizeCoordinates } from './coordinate-tokens';
import { MAX_LATITUDE, MAX_LONGITUDE, type Coordinates } from './coordinates';
import { extractLinkCoordinates, removeLinks } from './map-link';

const MAX_COORDINATE_TEXT_LENGTH = 1000;

// Two axes, each with a label, a hemisphere, and three numbers with their units, and a separator.
const MAX_TOKEN_COUNT = 17;
/** Such as `Parking:`. A label that names the longitude may state the order of the axes. */
const LEADING_LABEL_PATTERN = /^(?![^:]*\b(?:lon|long|longitude|lng)\b)[^\d:]+:/i;

export type CoordinateErrorCode =
  | 'empty'
  | 'tooLong'
  | 'unrecognized'
  | 'linkWithoutCoordinates'
  | 'latitudeOutOfRange'
  | 'longitudeOutOfRange'
  | 'minutesOutOfRange'
  | 'secondsOutOfRange';

export interface CoordinateError {
  code: CoordinateErrorCode;
  /** The number that is out of range, the length for `tooLong`, otherwise the text. */
  value: number | string;
}

export type CoordinateParseResult =
  { isValid: true; coordinates: Coordinates } | { isValid: false; error: CoordinateError };

interface Angle {
  axis: 'lat' | 'lon' | null;
  sign: number;
  /** Degrees, then minutes and seconds when present. */
  components: number[];
}

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const ANGLE_PATTERN = new RegExp(
  `^(?:(LAT|LON) )?(?:([NSEWO]) )?(-)?${NUMBER}(?: °)?(?: ${NUMBER}(?: ')?(?: ${NUMBER}(?: ")?)?)?(?: ([NSEWO]))?$`
);

function parseAngle(tokens: string[]): Angle | null {
  const match = ANGLE_PATTERN.exec(tokens.join(' '));
  if (!match) return null;
  const [, label, prefix, minus, degrees, minutes, seconds, suffix] = match;
  const numbers = [degrees, minutes, seconds].filter((number) => number !== undefined);
  const hasInnerFraction = numbers.slice(0, -1).some((number) => number.includes('.'));
  if (hasInnerFraction || (prefix && suffix)) return null;

  const hemisphere = prefix ?? suffix;
  const axisHint = hemisphere ?? label;
  const axis = axisHint === undefined ? null : ['N', 'S', 'LAT'].includes(axisHint) ? 'lat' : 'lon';
  if (label && label.toLowerCase() !== axis) return null;
  const isNegative = minus !== undefined || ['S', 'W', 'O'].includes(hemisphere ?? '');
  return { axis, sign: isNegative ? -1 : 1, components: numbers.map(Number) };
}

/** Returns latitude then longitude, or null unless exactly one split of `tokens` is plausible. */
function parseAnglePair(tokens: string[]): [Angle, Angle] | null {
  const separatorIndex = tokens.indexOf(SEPARATOR_TOKEN);
  const candidates = tokens.flatMap<[Angle, Angle]>((_, index) => {
    if (separatorIndex >= 0 && index !== separatorIndex) return [];
    const first = parseAngle(tokens.slice(0, index));
    const second = parseAngle(tokens.slice(separatorIndex >= 0 ? index + 1 : index));
    if (!first || !second) return [];
    if (first.axis !== null && first.axis === second.axis) return [];
    // Without a separator, `N 49 22` is one angle and not two.
    if (separatorIndex < 0 && (first.axis === null) !== (second.axis === null)) return [];
    return [first.axis === 'lon' || second.axis === 'lat' ? [second, first] : [first, second]];
  });
  const balancedCandidates = candidates.filter(
    ([lat, lon]) => lat.components.length === lon.components.length
  );
  const [pair, alternative] = candidates.length > 1 ? balancedCandidates : candidates;
  return pair && !alternative ? pair : null;
}

function parsePairText(text: string): [Angle, Angle] | null {
  const tokens = tokenizeCoordinates(text);
  return tokens.length <= MAX_TOKEN_COUNT ? parseAnglePair(tokens) : null;
}

function toDecimalDegrees({
  sign,
  components: [degrees = 0, minutes = 0, seconds = 0]
}: Angle): number {
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

function createFailure(code: CoordinateErrorCode, value: number | string): CoordinateParseResult {
  return { isValid: false, error: { code, value } };
}

/** Reads decimal degrees, degrees with minutes or seconds, `geo:` URIs and map links. */
export function parseCoordinates(text: string): CoordinateParseResult {
  if (text.length > MAX_COORDINATE_TEXT_LENGTH) return createFailure('tooLong', text.length);
  const trimmedText = text.trim();
  if (trimmedText === '') return createFailure('empty', '');
  const plainText = removeLinks(trimmedText);
  const hasLink = plainText !== trimmedText;
  const pairText = (hasLink ? extractLinkCoordinates(trimmedText) : null) ?? plainText;
  const pair =
    parsePairText(pairText) ?? parsePairText(pairText.replace(LEADING_LABEL_PATTERN, ''));
  if (!pair) return createFailure(hasLink ? 'linkWithoutCoordinates' : 'unrecognized', trimmedText);

  for (const { components } of pair) {
    const [, minutes = 0, seconds = 0] = components;
    if (minutes >= 60) return createFailure('minutesOutOfRange', minutes);
    if (seconds >= 60) return createFailure('secondsOutOfRange', seconds);
  }
  const lat = toDecimalDegrees(pair[0]);
  const lon = toDecimalDegrees(pair[1]);
  if (Math.abs(lat) > MAX_LATITUDE) return createFailure('latitudeOutOfRange', lat);
  if (Math.abs(lon) > MAX_LONGITUDE) return createFailure('longitudeOutOfRange', lon);
  return { isValid: true, coordinates: { lat, lon } };
}
