import { catalogChangeSchema, catalogEntrySchema } from '@certspar/core';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readBundledCatalog } from '../bundledCatalog';
import { checkDrafts } from '../drafts';
import { revise } from '../revision';
import { readCsv, writeCsv } from './csv';
import { readJsonLines, writeJsonLines } from './jsonLines';

const changesIn = (file) => checkDrafts(file).map(({ content }) => content);
const fromCsv = (...lines) => changesIn(readCsv(lines.join('\n')));
const entryFrom = (content) => catalogEntrySchema.parse(revise({ content }).entry);

const HEADER = 'id,name,section,weight,topics';
const ROWS = ['tea,Tea Master,Leaves,87.5,Green; Black', 'tea,Tea Master,Water,12.5,'];
const TEA = {
  id: 'tea',
  name: 'Tea Master',
  sections: [
    { name: 'Leaves', weight: 87.5, topics: ['Green', 'Black'] },
    { name: 'Water', weight: 12.5, topics: [] },
  ],
};
const partedBy = (separator) => [HEADER, ...ROWS].map((row) => row.replaceAll(',', separator));

describe('CSV', () => {
  it.each([
    ['commas', partedBy(',')],
    ['tabs', partedBy('\t')],
    ['spaces around the separator', partedBy(' , ')],
    [
      'semicolons and decimal commas',
      partedBy(';').map((row) => row.replace('; ', '|').replace('.', ',')),
    ],
    [
      'tabs around quotes',
      [
        partedBy('\t')[0],
        'tea\t"Tea Master"\t"Leaves"\t87.5\t"Green\nBlack"',
        '""\t\t"Water"\t12.5',
      ],
    ],
    ['other headings', [' Cert_ID ,CERTIFICATION,Section name,Weight (%),Topic', ...ROWS]],
    ['a title', ['sep=,', '"Syllabus, 2027",,,,', '', HEADER, ...ROWS]],
    ['empty rows and columns', [`${HEADER},,`, ',,,,,,', `${ROWS[0]},,`, '', ' ', ROWS[1], '']],
    ['a repeated header and a total', [HEADER, ROWS[0], HEADER, ROWS[1], ',,Total,100%,']],
    ['blanks under the first row', [HEADER, ROWS[0], ',,Water,12.5']],
    ['percentages', [HEADER, 'tea,Tea Master,Leaves,85–90%,Green|Black', ',,Water,"12,5 %",']],
    ['wrapped cells', [HEADER, 'tea,"Tea\r\nMaster",Leaves,87.5,"Green\r\n\r\nBlack\n"', ROWS[1]]],
    ['pasted and reformatted cells', [HEADER, ROWS[0], 'ＴＥＡ,Tea\u00a0Master,Water,1.25E+01']],
    ['mixed line endings', [`${HEADER}\r${ROWS[0]}\r`, ROWS[1]]],
  ])('reads a file with %s', (_, lines) => {
    expect(fromCsv(...lines)).toEqual([TEA]);
  });

  it('gathers the rows of a sheet that was sorted by another column', () => {
    expect(fromCsv(HEADER, ROWS[0], 'milk,Milk,Cows,,', ROWS[1])[0]).toEqual(TEA);
  });

  it('says what it skipped', () => {
    expect(readCsv('id,section,wieght\ntea,Leaves,5\nTotal,,5').skipped).toEqual([
      'column 3, headed "wieght"',
      'row 3, a total',
    ]);
  });

  it.each([
    [['Leaves,50', 'Water,50'], 'No header row was found'],
    [['id,section,domain'], 'Row 1: Two columns give the section'],
    [[HEADER, ',Tea,Leaves,5,'], 'Row 2, id: The first row'],
    [[HEADER, ROWS[0], ',Coffee,Beans,5,'], 'Row 3, name: "Coffee" differs from "Tea Master"'],
    [[ROWS[0], HEADER, ROWS[1]], 'Row 1: It stands above the header'],
    [[HEADER, 'tea,Tea,Leaves,12,5,Green'], 'Row 2: It has more cells than the header'],
    [[HEADER, 'tea,Tea,Leaves,0.6,', ',,Water,0.4,'], 'Row 2, weight: These weights look like'],
    [['Title', '', HEADER, 'tea,Tea,A,5,"a\nb\nc"', ',,B,lots,'], 'Row 5, weight: Use a percent'],
    [[HEADER, 'tea,Tea,Leaves,-5,'], 'Row 2, weight: Use a percentage'],
    [[HEADER, ROWS[0], ',,LEAVES,5,'], 'Row 3, section: "LEAVES" appears twice'],
    [[HEADER, ROWS[0], ',,,5,Oolong'], 'Row 3, section: This cannot be empty'],
    [[HEADER, ROWS[0], ',,"Water,5,', ',,Cups,5,"Bone china"'], 'Row 3: A quotation mark'],
    [['id,active', 'tea,perhaps'], 'Row 2, active: Use true or false'],
  ])('refuses %j', (lines, message) => {
    expect(() => fromCsv(...lines)).toThrow(message);
  });

  it.each(['=HYPERLINK("x")', '+1', '-rf', '@home', "'=1", '4.0', '007', '2026-03', 'May 2026'])(
    'keeps %s as text in a spreadsheet',
    (text) => {
      const csv = writeCsv([entryFrom({ ...TEA, issuer: 'Guild', code: text })]);
      expect(parse(csv, { columns: true })[0].code).toBe(`'${text}`);
      expect(fromCsv(csv)[0].code).toBe(text);
    },
  );
});

it('lists every problem of a JSON Lines file by its line', () => {
  const lines = [
    '{"id":"tea"}',
    '',
    '{"id":"tea"}',
    '{"id":',
    '{"id":"milk","sections":[{"name":"Cows"},{"name":"Goats","wieght":5}]}',
  ];
  expect(() => changesIn(readJsonLines(lines.join('\r\n')))).toThrow(
    /Line 4: Each line.*\nLine 3, id: Line 1 has this id too.\nLine 5, sections 2: .*wieght/,
  );
});

describe.each([
  ['CSV', writeCsv, readCsv],
  ['JSON Lines', writeJsonLines, readJsonLines],
])('%s round trip', (_, write, read) => {
  const roundTrip = (entries) => changesIn(read(write(entries))).map(entryFrom);

  it('keeps the bundled catalog', async () => {
    const entries = (await readBundledCatalog()).map((entry) => catalogEntrySchema.parse(entry));
    expect(roundTrip(entries)).toEqual(entries);
  });

  it('keeps any text that the catalog accepts', () => {
    const unit = fc.constantFrom(...`'"=+-@,;|\n\t 1.e資😀\u00a0\u001b`, 'Total', 'id');
    const text = fc
      .string({ unit, minLength: 1, maxLength: 4 })
      .filter((value) => value.trim() !== '');
    const list = fc.array(text, { maxLength: 2 });
    const weight = fc.option(fc.double({ min: 1, max: 100, noNaN: true }));
    const section = fc.record({ name: text, weight, topics: list });
    const sections = fc.array(section, { minLength: 1, maxLength: 3 });
    const fields = { name: text, issuer: text, code: fc.option(text), aliases: list, sections };
    const id = fc.constantFrom('tea', '007', 'total');
    fc.assert(
      fc.property(fc.record({ ...fields, id, active: fc.boolean() }), (given) => {
        const { data } = catalogChangeSchema.safeParse(given);
        fc.pre(data !== undefined);
        expect(roundTrip([entryFrom(data)])).toEqual([entryFrom(data)]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
