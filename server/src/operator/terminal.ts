type Cell = string | number | boolean | Date | null | undefined;

/** Each heading, with how to get its cell from a row. */
type Columns<Row> = Record<string, (row: Row) => Cell>;

// Control characters drive a terminal, and direction marks reorder the text around them.
const UNSAFE = /[\p{Cc}\p{Bidi_Control}\u2028\u2029]/gu;
const DOUBLE_WIDTH =
  /[\p{Ideographic}\p{Emoji_Presentation}\u3000-\u30ff\uac00-\ud7a3\uff01-\uff60]/gu;

/** Spells out, as JSON would, every character that a terminal could take for a command. */
export function harmless(text: string): string {
  return text.replace(UNSAFE, (character) =>
    character === '\n' ? character : `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function textOf(cell: Cell): string {
  if (cell instanceof Date) return `${cell.toISOString().slice(0, 16).replace('T', ' ')} UTC`;
  if (typeof cell === 'boolean') return cell ? 'yes' : 'no';
  // A line break in a cell could pass for another row.
  return harmless(String(cell ?? '-').replace(/[\t\r\n]+/g, ' '));
}

const widthOf = (text: string) =>
  [...text.replace(/\p{Mark}/gu, '').replace(DOUBLE_WIDTH, '..')].length;

function layOutColumn(heading: string, cells: Cell[]): string[] {
  const texts = [heading, ...cells].map(textOf);
  const width = texts.reduce((widest, text) => Math.max(widest, widthOf(text)), 0);
  const isNumeric = cells.some((cell) => typeof cell === 'number');
  return texts.map((text) => {
    const padding = ' '.repeat(width - widthOf(text));
    return isNumeric ? padding + text : text + padding;
  });
}

/** The ways in which commands print. Text from a learner or a model is safe in each of them. */
export function createTerminal(write: (text: string) => void) {
  const print = (line = '') => write(`${harmless(line)}\n`);

  function printTable<Row>(rows: readonly Row[], columns: Columns<Row>, whenEmpty = 'None.') {
    if (rows.length === 0) return print(whenEmpty);
    const laidOut = Object.entries(columns).map(([heading, cellOf]) =>
      layOutColumn(heading, rows.map(cellOf)),
    );
    for (let line = 0; line <= rows.length; line++) {
      const cells = laidOut.map((column) => column[line]);
      print(cells.join('  ').trimEnd());
    }
  }

  /** One record, as a line for each label. */
  function printFields(fields: Record<string, Cell>) {
    const width = Math.max(...Object.keys(fields).map(widthOf));
    for (const [label, cell] of Object.entries(fields)) {
      print(`${label.padEnd(width)}  ${textOf(cell)}`);
    }
  }

  return { print, printTable, printFields };
}

export type Terminal = ReturnType<typeof createTerminal>;
