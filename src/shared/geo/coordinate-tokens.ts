export const SEPARATOR_TOKEN = ';';

const REPLACEMENTS: [RegExp, string][] = [
  [/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, ''],
  [/±\s*\d+\s*(?:M|FT)\b/g, ''],
  [/[−–—‑]/g, '-'],
  [/[º˚*]|DEG(?:REES?|R[EÉ]S?)?/g, '°'],
  [/[′’‘´`]/g, "'"],
  [/[″”“]|''/g, '"'],
  [/^\s*"([^°']*)"\s*$/, '$1'],
  [/"?LAT(?:ITUDE)?[."]?/g, ' LAT '],
  [/"?(?:LONGITUDE|LONG?|LNG)[."]?/g, ' LON '],
  [/NORTH|NORD/g, 'N'],
  [/SOUTH|SUD/g, 'S'],
  [/WEST|OUEST/g, 'W'],
  [/EAST|EST/g, 'E'],
  [/GPS|WGS ?84|[()[\]{}:=+]|\.\s*$/g, ' '],
  // A comma between digits is a decimal separator, unless its run of digits already has a point.
  [/(^|[^\d.,]|[^\d],)(\d+),(\d+),(\d+),(\d+)(?![\d.])/g, '$1$2.$3;$4.$5'],
  [/(^|[^\d.])(\d+),(\d+)(?!\d|\.\d)/g, '$1$2.$3'],
  [/[,/|·]|\s-\s/g, SEPARATOR_TOKEN]
];

/** Splits typed coordinates into numbers, unit symbols, upper-case words and inner separators. */
export function tokenizeCoordinates(text: string): string[] {
  const normalizedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toUpperCase()
  ).replace(/^[\s;]+|[\s;]+$/g, '');
  return normalizedText.match(/-?\d[\d.]*|[A-Z]+|\S/g) ?? [];
}
