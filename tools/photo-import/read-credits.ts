import { parse } from 'csv-parse/sync';

import { normalizeText } from '@/shared/lib';

export interface Credit {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  file: string;
  species: string;
  author: string;
  licence: string;
  identifiedBy: string;
  source: string;
}

type ColumnName = Exclude<keyof Credit, 'rowNumber'>;

/** The accepted headers of each column, in lower case and with letters only. */
const COLUMN_HEADERS: Record<ColumnName, string[]> = {
  file: ['file', 'filename'],
  species: ['species', 'sciname', 'scientificname'],
  author: ['author'],
  licence: ['licence', 'license'],
  identifiedBy: ['identifiedby'],
  source: ['source']
};
export const REQUIRED_COLUMNS = ['file', 'species', 'author', 'licence'] as const;
const DELIMITERS = [',', ';', '\t'];

function findColumnIndexes(cells: string[], column: ColumnName): number[] {
  const headers = cells.map((cell) => normalizeText(cell).replace(/[^a-z]/g, ''));
  return headers.flatMap((header, index) => (COLUMN_HEADERS[column].includes(header) ? index : []));
}

function isHeaderRow(cells: string[]): boolean {
  return REQUIRED_COLUMNS.every((column) => findColumnIndexes(cells, column).length > 0);
}

/** One delimiter for the whole file: with semicolons, a spreadsheet leaves commas unquoted. */
function parseRows(text: string): string[][] {
  const lines = text.split(/\r\n|\r|\n/);
  const delimiter = DELIMITERS.find((candidate) =>
    lines.some((line) => isHeaderRow(line.split(candidate)))
  );
  if (!delimiter) {
    const columns = REQUIRED_COLUMNS.join(', ');
    throw new Error(`expected a header row with the columns ${columns}, received "${lines[0]}"`);
  }
  return parse(lines.join('\n'), {
    delimiter,
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true
  });
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error('expected UTF-8 text; save the file as "CSV UTF-8"');
  }
}

/** Skips empty rows and any row above the header. A missing cell is an empty string. */
export function readCredits(bytes: Uint8Array): Credit[] {
  const rows = parseRows(decodeText(bytes));
  const headerIndex = rows.findIndex(isHeaderRow);
  const header = rows[headerIndex] ?? [];

  return rows.flatMap((cells, rowIndex) => {
    if (rowIndex <= headerIndex || cells.every((cell) => cell.trim() === '')) return [];
    const rowNumber = rowIndex + 1;
    // An unquoted delimiter in a name would shift the licence into another column.
    if (cells.slice(header.length).some((cell) => cell.trim() !== '')) {
      throw new Error(
        `row ${rowNumber}: expected ${header.length} cells, received ${cells.length}`
      );
    }
    function getCell(column: ColumnName): string {
      const [index = -1, ...otherIndexes] = findColumnIndexes(header, column);
      if (otherIndexes.length > 0) throw new Error(`the header repeats the column ${column}`);
      return (cells[index] ?? '').replace(/\s+/g, ' ').trim().normalize();
    }
    return {
      rowNumber,
      file: getCell('file'),
      species: getCell('species'),
      author: getCell('author'),
      licence: getCell('licence'),
      identifiedBy: getCell('identifiedBy'),
      source: getCell('source')
    };
  });
}
