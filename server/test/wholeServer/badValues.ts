import { randomUUID } from 'node:crypto';

const NIL_ID = '00000000-0000-0000-0000-000000000000';
const INSTANTS = [
  ...['1970-01-01T00:00:00+23:59', '2199-12-31T23:59:59.999999999-23:59', '0000-01-01T00:00:00Z'],
  ...['2027-01-12T12:00:00+16:00', '2027-02-30T00:00:00Z', '2027-01-11T12:00Z'],
  `2027-01-12T11:00:00.${'1'.repeat(200)}Z`,
];
const DATES = ['1970-01-01', '2199-12-31', '2027-02-29', '9999-12-31', 'infinity'];
const CURSORS = [...INSTANTS, ...DATES].map((place) => `${place}_${NIL_ID}`);
const TEXTS = [
  ...['', ' ', 'ab', '\0', 'a\0b', 'a\ud800', '\udc00', '\r\n', '\u202e', '\u0301', '😀😀', 'ﷺ'],
  ...["'; drop table users; --", '"', '\\', '\\u0000', '%', '%zz', '{a,b}', '$1', '(', '-', '=1+1'],
  ...['__proto__', 'constructor', 'null', 'NaN', '1e21', '0x10', '<b>', 'Etc/GMT-14', 'zz-ZZ'],
  ...[21, 100, 501, 9_000].map((length) => 'x'.repeat(length)),
];
const NUMBERS = [0, 1, 3, -1, 0.5, 1e-320, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e21, 1e308];
const SHAPES = [null, undefined, true, [], [null], [[[]]], {}, { length: 1e9 }, { id: {} }];
const ANYTHING = [...TEXTS, ...NUMBERS, ...SHAPES, ...DATES];

/** Makes values that keep close enough to a JSON Schema for many to get past it. */
export function createSaboteur(random, realIds) {
  const pick = (items) => items[Math.floor(random() * items.length)];

  function textFor({ format, pattern = '' }, name) {
    if (name === 'cursor') return pick([...CURSORS, ...realIds]);
    if (format === 'uuid') return random() < 0.8 ? pick(realIds) : pick([NIL_ID, randomUUID()]);
    const texts = { date: DATES, 'date-time': INSTANTS }[format] ?? [...TEXTS, 'aws-clf', '07:30'];
    return pick(texts.filter((text) => new RegExp(pattern).test(text))) ?? pick(texts);
  }

  /** A value of the right type, at or beyond its edges. Parts of `sound` are mostly kept. */
  function bend(schema, sound, name = '') {
    if (random() < 0.06) return pick(ANYTHING);
    const options = schema.anyOf ?? schema.oneOf;
    if (options) return bend(random() < 0.7 ? options[0] : pick(options), sound, name);
    if (schema.type === 'object') {
      const fields = Object.entries(schema.properties ?? {})
        .filter(([key]) => schema.required?.includes(key) || random() < 0.4)
        .map(([key, field]) => [key, bend(field, sound?.[key], key)]);
      return Object.fromEntries(fields);
    }
    if (schema.type === 'array') {
      return Array.from({ length: pick([0, 1, 2, 8]) }, () =>
        bend(schema.items ?? {}, pick(sound ?? [])),
      );
    }
    if (sound !== undefined && random() < 0.6) return sound;
    if (schema.enum) return pick(schema.enum);
    if (schema.type === 'boolean') return random() < 0.5;
    if (schema.type === 'string') return textFor(schema, name);
    return pick(schema.type ? [...NUMBERS, schema.minimum, schema.maximum] : ANYTHING);
  }

  /** A file that is cut short, has one byte changed, or has text spliced in. */
  function damage(file) {
    const at = Math.floor(random() * file.length);
    const rest = pick([
      [],
      [Buffer.of(random() * 256), file.subarray(at + 1)],
      [Buffer.from(pick(TEXTS)), file.subarray(at)],
    ]);
    return Buffer.concat([file.subarray(0, at), ...rest]);
  }

  return { pick, bend, damage };
}
