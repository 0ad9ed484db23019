export type GpxErrorCode =
  | 'fileTooLarge'
  | 'tooManyWaypoints'
  | 'tooManyPoints'
  | 'tooManyLines'
  | 'notGpx'
  | 'malformedXml'
  | 'invalidLatitude'
  | 'invalidLongitude';

export interface GpxError {
  code: GpxErrorCode;
  /** One-based line of the file; null when the file is refused before parsing. */
  line: number | null;
  /** The exceeded limit, the offending attribute or root element, or the XML parser's message. */
  value: string | number;
}

/** Aborts the SAX parser from one of its handlers. */
export class GpxParseAbort extends Error {
  constructor(
    readonly code: GpxErrorCode,
    readonly value: GpxError['value']
  ) {
    super(`GPX parsing failed with code ${code}, value ${value}`);
  }
}
