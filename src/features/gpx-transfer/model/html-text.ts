/** Plain text can contain `<` and `>`, so only a known tag marks a text as HTML. */
const HTML_PATTERN = /<\/(?:a|b|div|em|font|h\d|i|li|p|span|strong|table|td)>|<(?:br|img)[\s/>]/i;
const ENTITIES: Record<string, string> = {
  amp: '&',
  apos: "'",
  gt: '>',
  lt: '<',
  nbsp: ' ',
  quot: '"'
};

function decodeEntity(entity: string, name: string): string {
  if (!name.startsWith('#')) return ENTITIES[name] ?? entity;
  return String.fromCodePoint(Number(name.slice(1)));
}

/** Locus Map and web planners write descriptions in HTML. Other text is returned unchanged. */
export function convertHtmlToText(text: string): string {
  if (!HTML_PATTERN.test(text)) return text;
  return text
    .replace(/<(?:br|hr|\/(?:div|h\d|li|p|tr))\b[^<>]*>/gi, '\n')
    .replace(/<\/t[dh]>/gi, ' ')
    .replace(/<[!/a-z][^<>]*>/gi, '')
    .replace(/&(amp|apos|gt|lt|nbsp|quot|#\d{2,6});/g, decodeEntity)
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .join('\n');
}
