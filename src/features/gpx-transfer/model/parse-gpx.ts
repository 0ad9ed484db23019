import { SaxesParser } from 'saxes';

import { createRootReader, type ElementReader } from './gpx-builder';
import { GPX_LIMITS, type GpxDocument } from './gpx-document';
import { GpxParseAbort, type GpxError } from './gpx-error';

type GpxParseResult =
  { isValid: true; document: GpxDocument } | { isValid: false; error: GpxError };

function splitQualifiedName(qualifiedName: string): { prefix: string; localName: string } {
  const prefixLength = qualifiedName.indexOf(':') + 1;
  return {
    prefix: qualifiedName.slice(0, prefixLength),
    localName: qualifiedName.slice(prefixLength)
  };
}

// Namespaces are not resolved: exporters often use an extension prefix that they never declare.
function createParser(document: GpxDocument): SaxesParser {
  const parser = new SaxesParser();
  const readers: (ElementReader | undefined)[] = [];
  let rootPrefix: string | null = null;
  let text = '';

  const appendText = (chunk: string) => {
    if (readers.some((reader) => reader?.readText)) text += chunk;
  };
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', ({ name, attributes }) => {
    const { prefix, localName } = splitQualifiedName(name);
    if (rootPrefix === null) {
      if (localName !== 'gpx') throw new GpxParseAbort('notGpx', name);
      rootPrefix = prefix;
      readers.push(createRootReader(document, attributes));
      return;
    }
    if (readers.length >= GPX_LIMITS.elementDepth) {
      throw new GpxParseAbort('malformedXml', `element depth exceeds ${GPX_LIMITS.elementDepth}`);
    }
    const parent = readers.at(-1);
    const isAccepted = prefix === '' || prefix === rootPrefix || parent?.acceptsAnyPrefix;
    readers.push(isAccepted ? parent?.openChild?.(localName, attributes) : undefined);
  });
  parser.on('closetag', () => {
    const readText = readers.pop()?.readText;
    if (!readText) return;
    if (text.trim() !== '') readText(text.trim());
    text = '';
  });
  parser.on('error', ({ message }) => {
    throw new GpxParseAbort(rootPrefix === null ? 'notGpx' : 'malformedXml', message);
  });
  return parser;
}

/** Reads GPX 1.0 and 1.1. A damaged file is refused whole, so that no import is silently partial. */
export function parseGpx(text: string): GpxParseResult {
  if (text.length > GPX_LIMITS.textLength) {
    return {
      isValid: false,
      error: { code: 'fileTooLarge', line: null, value: GPX_LIMITS.textLength }
    };
  }
  // XML forbids whitespace before the declaration, but editors and mail clients add it.
  const xml = text.trimStart();
  const skippedLineCount = text.slice(0, text.length - xml.length).replace(/[^\n]+/g, '').length;
  const document: GpxDocument = { waypoints: [], routes: [], tracks: [] };
  const parser = createParser(document);
  try {
    parser.write(xml).close();
    return { isValid: true, document };
  } catch (error) {
    if (!(error instanceof GpxParseAbort)) throw error;
    return {
      isValid: false,
      error: { code: error.code, line: parser.line + skippedLineCount, value: error.value }
    };
  }
}
