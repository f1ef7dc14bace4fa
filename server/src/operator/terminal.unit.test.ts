import { expect, it } from 'vitest';
import { createTerminal } from './terminal';

function printedBy(work) {
  let printed = '';
  work(createTerminal((text) => (printed += text)));
  return printed;
}

it('lines up numbers, blanks and double-width text', () => {
  const rows = [
    { name: '簿記', count: 5 },
    { name: null, count: 120 },
  ];
  const columns = { Name: ({ name }) => name, Count: ({ count }) => count };
  expect(printedBy(({ printTable }) => printTable(rows, columns)).split('\n')).toEqual([
    'Name  Count',
    '簿記      5',
    '-       120',
    '',
  ]);
});

it('lets no text move the cursor, turn the line round or forge a row', () => {
  const text = 'a\u001b[2J\u009b\u202e\r\nb';
  const spelled = String.raw`a\u001b[2J\u009b\u202e b`;
  expect(printedBy(({ printTable }) => printTable([text], { X: String }))).toBe(`X\n${spelled}\n`);
  expect(printedBy(({ printFields }) => printFields({ X: text }))).toBe(`X  ${spelled}\n`);

  const json = printedBy(({ print }) => print(JSON.stringify(text)));
  expect(json).toMatch(/^[ -~]+\n$/);
  expect(JSON.parse(json)).toBe(text);
});
