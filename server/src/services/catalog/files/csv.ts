import { isDeepStrictEqual } from 'node:util';
import type { CatalogEntry, SectionChange } from '@certspar/core';
import { stringify } from 'csv-stringify/sync';
import type { CatalogFile, Draft } from '../drafts';
import { guardText, writeList } from './cells';
import { CERTIFICATION_COLUMNS, COLUMNS, ID_COLUMN, SECTION_COLUMNS, type Column } from './columns';
import { isFilled, readSheet, type SheetRow } from './sheet';

/** The rows of one certification, which has a row for each section. */
type Group = [SheetRow, ...SheetRow[]];

const fills = (column: Column) => (row: SheetRow) => isFilled(row.cells.get(column));

function valueIn({ cells }: SheetRow, column: Column): unknown {
  const cell = cells.get(column);
  return cell === undefined ? undefined : column.read(cell);
}

function fieldsFrom(columns: Column[], rowFor: (column: Column) => SheetRow) {
  const fields = columns.map((column) => [column.field, valueIn(rowFor(column), column)] as const);
  return Object.fromEntries(fields.filter(([, value]) => value !== undefined));
}

/** A certification's own cells may be repeated or left blank, but they must agree. */
function disagreementsIn(rows: Group): string[] {
  return CERTIFICATION_COLUMNS.flatMap((column) => {
    const [first, ...others] = rows.filter(fills(column));
    if (!first) return [];
    const odd = others.find(
      (row) => !isDeepStrictEqual(valueIn(row, column), valueIn(first, column)),
    );
    if (!odd) return [];
    const [ours, theirs] = [odd, first].map((row) => JSON.stringify(valueIn(row, column)));
    return `Row ${odd.number}, ${column.heading}: ${ours} differs from ${theirs} in row ${first.number} of the same certification. Make them agree, or give this row an id of its own.`;
  });
}

function draftFrom(rows: Group): Draft {
  const rowFor = (column: Column) => rows.find(fills(column)) ?? rows[0];
  const sectionRows = rows.filter((row) => SECTION_COLUMNS.some((column) => fills(column)(row)));
  const sections = sectionRows.map((row) => fieldsFrom(SECTION_COLUMNS, () => row));
  return {
    content: {
      ...fieldsFrom(CERTIFICATION_COLUMNS, rowFor),
      ...(sections.length > 0 && { sections }),
    },
    placeOf([name, index = 0, sectionField = 'name']) {
      const inSection = name === 'sections';
      const column: Column =
        (inSection
          ? SECTION_COLUMNS.find(({ field }) => field === sectionField)
          : CERTIFICATION_COLUMNS.find(({ field }) => field === name)) ?? ID_COLUMN;
      const row = inSection ? (sectionRows[Number(index)] ?? rows[0]) : rowFor(column);
      return `Row ${row.number}, ${column.heading}`;
    },
  };
}

export function readCsv(text: string): CatalogFile {
  const { rows, problems, skipped } = readSheet(text);
  const groupsById = new Map<unknown, Group>();
  let id: unknown;
  for (const row of rows) {
    // A row without an id continues the certification above it.
    id = valueIn(row, ID_COLUMN) ?? id;
    const group = groupsById.get(id);
    if (group) group.push(row);
    else if (id) groupsById.set(id, [row]);
    else problems.push(`Row ${row.number}, id: The first row of a certification needs its id.`);
  }
  const groups = [...groupsById.values()];
  return {
    drafts: groups.map(draftFrom),
    problems: [...problems, ...groups.flatMap(disagreementsIn)],
    skipped,
  };
}

export function writeCsv(entries: CatalogEntry[]): string {
  const rows = entries.flatMap((entry) =>
    entry.sections.map((section: SectionChange) =>
      [
        ...CERTIFICATION_COLUMNS.map(({ field }) => entry[field]),
        ...SECTION_COLUMNS.map(({ field }) => section[field]),
      ].map((value) => (Array.isArray(value) ? writeList(value) : value)),
    ),
  );
  return stringify([COLUMNS.map(({ heading }) => heading), ...rows], {
    // Without the mark, Excel reads the file in the computer's own code page.
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\n;|]/,
    cast: { string: guardText, boolean: (flag) => (flag ? 'yes' : 'no') },
  });
}
