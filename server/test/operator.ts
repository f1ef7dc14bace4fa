import { runOperator } from '../src/operator/program';

/** Runs `npm run operator -- ...args` in this process, on a test server's database. */
export async function operate({ databaseUrl }, ...args) {
  const printed = { out: '', err: '' };
  const code = await runOperator(
    args,
    { DATABASE_URL: databaseUrl },
    { writeOut: (text) => (printed.out += text), writeErr: (text) => (printed.err += text) },
  );
  return { code, ...printed };
}
