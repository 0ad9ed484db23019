import { decodeXml } from './decode-xml';

const TEXT = '<name>Cœur d’été 🍄</name>';

const createDeclaration = (encoding: string) => `<?xml version="1.0" encoding="${encoding}"?>`;

test.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-16LE', Buffer.from(TEXT, 'utf16le')],
  ['UTF-16LE with a BOM', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(TEXT, 'utf16le').swap16()],
  ['UTF-16BE with a BOM', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()]
])('decodes %s', (_, bytes) => {
  expect(decodeXml(bytes).trimStart()).toBe(TEXT);
});

test.each([
  ['ISO-8859-1', 'c\xe8pes', 'cèpes'],
  ['ISO-8859-1', 'C\x9cur d\x92\xe9t\xe9 \x80\x9f', 'Cœur d’été €Ÿ'],
  ['ISO-8859-15', 'C\xbdur', 'Cœur'],
  ['ISO-8859-1', 'c\xc3\xa8pes', 'cèpes'],
  ['UTF-8', 'c\xe8pes', 'cèpes']
])('with a declaration of %s, decodes the bytes %j as %s', (encoding, byteText, expectedText) => {
  const declaration = createDeclaration(encoding);

  expect(decodeXml(Buffer.from(declaration + byteText, 'latin1'))).toBe(declaration + expectedText);
});
