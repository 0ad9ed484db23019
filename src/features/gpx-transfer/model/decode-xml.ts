import { strFromU8 } from 'fflate';

const UTF_16_CHUNK_SIZE = 8192;
const LATIN_9_DECLARATION = /^\s*<\?xml[^>]*encoding=["']iso-8859-15["']/i;
/** The characters of bytes 0x80 to 0x9f. Files that declare Latin-1 use them too. */
const WINDOWS_1252_CHARACTERS = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ';
const LATIN_9_CHARACTERS: Record<string, string> = {
  '¤': '€',
  '¦': 'Š',
  '¨': 'š',
  '´': 'Ž',
  '¸': 'ž',
  '¼': 'Œ',
  '½': 'œ',
  '¾': 'Ÿ'
};

function decodeUtf16(bytes: Uint8Array, isLittleEndian: boolean): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const codeUnits = new Uint16Array(bytes.length >> 1).map((_, index) =>
    view.getUint16(2 * index, isLittleEndian)
  );
  let text = '';
  for (let offset = 0; offset < codeUnits.length; offset += UTF_16_CHUNK_SIZE) {
    text += String.fromCharCode(...codeUnits.subarray(offset, offset + UTF_16_CHUNK_SIZE));
  }
  return text;
}

/** `byteText` has one character a byte, each 0x80 or above. */
function decodeNonAsciiBytes(byteText: string, isLatin9: boolean): string {
  const characters = [...byteText];
  try {
    return decodeURIComponent(
      characters.map((byte) => `%${byte.charCodeAt(0).toString(16)}`).join('')
    );
  } catch {
    const decodeByte = (byte: string) =>
      isLatin9 ? LATIN_9_CHARACTERS[byte] : WINDOWS_1252_CHARACTERS[byte.charCodeAt(0) - 0x80];
    return characters.map((byte) => decodeByte(byte) ?? byte).join('');
  }
}

/**
 * Exporters often declare one encoding and write another, so the bytes decide: UTF-16, else UTF-8
 * where they are valid as such, else Latin-1. Hermes has no decoder for UTF-16 or Latin-1.
 */
export function decodeXml(bytes: Uint8Array): string {
  const [firstByte, secondByte] = bytes;
  if ((firstByte === 0xff && secondByte === 0xfe) || secondByte === 0)
    return decodeUtf16(bytes, true);
  if ((firstByte === 0xfe && secondByte === 0xff) || firstByte === 0)
    return decodeUtf16(bytes, false);
  const byteText = strFromU8(bytes, true);
  const isLatin9 = LATIN_9_DECLARATION.test(byteText);
  return byteText.replace(/[\x80-\xff]+/g, (run) => decodeNonAsciiBytes(run, isLatin9));
}
