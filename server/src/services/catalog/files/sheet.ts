import { certIdSchema } from '@certspar/core';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { invalidInput } from '../../../errors';
import type { CatalogFile } from '../drafts';
import { unguardText } from './cells';
import { columnHeaded, ID_COLUMN, type Column } from './columns';

export interface SheetRow {
  /** As a spreadsheet numbers it: a cell of several lines is still one row. */
  number: number;
  /** Has an entry for each column that the file has. */
  cells: Map<Column, string>;
}

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 50;
const TOTAL = /^((grand |sub)?totals?|sum|合計):?$/i;

export const isFilled = (cell = '') => cell.trim() !== '';

function parseRecords(text: string, options: Options): string[][] {
  try {
    const shape = { record_delimiter: ['\r\n', '\n', '\r'], relax_column_count: true, trim: true };
    return parse(text, { ...shape, ...options });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw invalidInput(
      `Row ${Number(error.records) + 1}: A quotation mark is unclosed or out of place. Put the whole cell in quotes, and double each quote inside it.`,
    );
  }
}

function isHeader(record: string[]): boolean {
  const columns = new Set(record.flatMap((cell) => columnHeaded(cell) ?? []));
  return columns.has(ID_COLUMN) && columns.size > 1;
}

/** The separator is the one that makes a header appear. */
function findSeparator(text: string): string {
  const lenient = { relax_quotes: true, skip_records_with_error: true, to: HEADER_WITHIN_ROWS };
  const separator = SEPARATORS.find((delimiter) =>
    parseRecords(text, { ...lenient, trim: false, delimiter }).some(isHeader),
  );
  if (separator) return separator;
  throw invalidInput(
    'No header row was found. It needs an "id" column and at least one more, such as "name" or "section".',
  );
}

type Remarks = Omit<CatalogFile, 'drafts'>;

function locateColumns(headings: string[], rowNumber: number, { problems, skipped }: Remarks) {
  const positions = new Map<Column, number>();
  for (const [position, heading] of headings.entries()) {
    const column = columnHeaded(heading);
    if (!column) skipped.push(`column ${position + 1}, headed "${heading}"`);
    else if (!positions.has(column)) positions.set(column, position);
    else problems.push(`Row ${rowNumber}: Two columns give the ${column.heading}. Keep one.`);
  }
  return positions;
}

/** The rows of data in a CSV file, without its title, header, empty rows and totals. */
export function readSheet(text: string): Remarks & { rows: SheetRow[] } {
  const records = parseRecords(text, { delimiter: findSeparator(text) });
  const headerIndex = records.findIndex(isHeader);
  const header = records[headerIndex] ?? [];
  const width = header.findLastIndex((heading) => isFilled(heading)) + 1;
  const remarks: Remarks = { problems: [], skipped: [] };
  const positions = locateColumns(header.slice(0, width), headerIndex + 1, remarks);
  const rows: SheetRow[] = [];

  for (const [index, record] of records.entries()) {
    if (record.join() === header.join()) continue;
    const number = index + 1;
    const cells = new Map(
      [...positions].map(([column, position]) => [column, unguardText(record[position] ?? '')]),
    );
    const filled = [...cells].filter(([, cell]) => isFilled(cell));
    const words = filled.flatMap(([{ field }, cell]) => (field === 'weight' ? [] : cell.trim()));

    if (index < headerIndex) {
      // Sorting a sheet can sink its header. Taking the rows above for a title would drop sections.
      const isData = certIdSchema.safeParse(cells.get(ID_COLUMN)).success && filled.length > 1;
      if (isData)
        remarks.problems.push(`Row ${number}: It stands above the header. Move it below.`);
    } else if (record.slice(width).some((cell) => isFilled(cell))) {
      remarks.problems.push(
        `Row ${number}: It has more cells than the header. Put quotes around a cell that holds the separator.`,
      );
    } else if (TOTAL.test(words.join())) {
      remarks.skipped.push(`row ${number}, a total`);
    } else if (filled.length > 0) {
      rows.push({ number, cells });
    }
  }
  return { rows, ...remarks };
}
