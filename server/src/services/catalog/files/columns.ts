import { asOneLine, type CatalogChange, type SectionChange } from '@certspar/core';
import { readFlag, readList, readWeight } from './cells';

export interface Column<Field extends string = string> {
  field: Field;
  heading: string;
  /** Other headings that people give it. */
  also?: string[];
  /** Undefined leaves the field as it is. */
  read(cell: string): unknown;
}

const keyword = (text: string) => text.normalize('NFKC').toLowerCase();
const textOrKeep = (cell: string) => asOneLine(cell) || undefined;
const textOrClear = (cell: string) => asOneLine(cell) || null;

export const ID_COLUMN: Column<'id'> = {
  field: 'id',
  heading: 'id',
  also: ['cert id', 'certification id'],
  read: (cell) => textOrKeep(keyword(cell)),
};

export const CERTIFICATION_COLUMNS: Column<Exclude<keyof CatalogChange, 'sections'>>[] = [
  ID_COLUMN,
  {
    field: 'name',
    heading: 'name',
    also: ['certification', 'certification name', 'cert name'],
    read: textOrKeep,
  },
  { field: 'issuer', heading: 'issuer', read: textOrKeep },
  { field: 'code', heading: 'code', also: ['exam code'], read: textOrClear },
  { field: 'aliases', heading: 'aliases', also: ['alias'], read: readList },
  { field: 'category', heading: 'category', read: textOrKeep },
  { field: 'region', heading: 'region', read: textOrKeep },
  { field: 'language', heading: 'language', read: textOrKeep },
  { field: 'syllabusVersion', heading: 'syllabus version', also: ['version'], read: textOrClear },
  { field: 'basis', heading: 'basis', read: (cell) => textOrClear(keyword(cell)) },
  { field: 'source', heading: 'source', read: textOrClear },
  { field: 'active', heading: 'active', read: (cell) => textOrKeep(cell) && readFlag(cell) },
];

export const SECTION_COLUMNS: Column<keyof SectionChange>[] = [
  {
    field: 'name',
    heading: 'section',
    also: ['sections', 'section name', 'domain'],
    read: asOneLine,
  },
  { field: 'weight', heading: 'weight', also: ['section weight'], read: readWeight },
  { field: 'topics', heading: 'topics', also: ['topic', 'section topics'], read: readList },
  { field: 'formerName', heading: 'former name', also: ['renamed from'], read: textOrClear },
];

export const COLUMNS: Column[] = [...CERTIFICATION_COLUMNS, ...SECTION_COLUMNS];

const fold = (heading: string) => keyword(heading).replace(/[^\p{L}\p{N}]/gu, '');

const BY_HEADING = new Map(
  COLUMNS.flatMap((column) =>
    [column.heading, ...(column.also ?? [])].map((heading) => [fold(heading), column] as const),
  ),
);

/** Ignores case, spacing and punctuation, so `Weight (%)` and `syllabus_version` are known. */
export const columnHeaded = (heading: string) => BY_HEADING.get(fold(heading));
