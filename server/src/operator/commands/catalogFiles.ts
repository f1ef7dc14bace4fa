import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { catalogFormatSchema, certIdSchema, type CatalogFormat } from '@certspar/core';
import { Option } from 'commander';
import { invalidInput } from '../../errors';
import { exportCatalog, importCatalog } from '../../services/catalog/transfer';
import { printCatalogReport } from './catalogReport';
import { parsedBy, type Commands } from '../tools';

const FORMAT_BY_EXTENSION: Record<string, CatalogFormat> = {
  '.csv': 'csv',
  '.tsv': 'csv',
  '.json': 'jsonl',
  '.jsonl': 'jsonl',
  '.ndjson': 'jsonl',
};

interface ExportOptions {
  format?: CatalogFormat;
  cert?: string;
  force?: boolean;
}

const formatOption = () =>
  new Option('--format <format>', "when the file's name does not tell").choices(
    catalogFormatSchema.options,
  );

function formatOf(file: string): CatalogFormat {
  const format = FORMAT_BY_EXTENSION[extname(file).toLowerCase()];
  if (format) return format;
  throw invalidInput('Name a .csv or .jsonl file, or say which of the two it is with --format.');
}

export const addCatalogFileCommands: Commands = (catalog, tools) => {
  const { withData, withFile, readBytes, print } = tools;

  catalog
    .command('import')
    .description('add and change certifications from a file, all or nothing')
    .argument('<file>', 'JSON Lines or CSV; docs/catalog.md describes both')
    .addOption(formatOption())
    .option('--dry-run', 'show what would change, and save nothing', false)
    .action(async (file: string, options: { format?: CatalogFormat; dryRun: boolean }) => {
      const { format = formatOf(file), dryRun } = options;
      const bytes = await readBytes(file);
      const report = await withData((context) => importCatalog(context, bytes, { format, dryRun }));
      printCatalogReport(tools, report);
      if (dryRun) print('This was a dry run, so nothing was saved.');
    });

  catalog
    .command('export')
    .description('write the catalog in a form that import reads back')
    .argument('[file]', 'a new .csv or .jsonl file; without one, JSON Lines are printed')
    .addOption(formatOption())
    .option('--cert <certId>', 'only this certification', parsedBy(certIdSchema))
    .option('--force', 'replace the file if it exists')
    .action(async (file: string | undefined, options: ExportOptions) => {
      const { format = file ? formatOf(file) : 'jsonl', cert: certId, force } = options;
      if (!file && format === 'csv') throw invalidInput('Name a file to write the CSV to.');
      const text = await withData((context) => exportCatalog(context, { format, certId }));
      if (!file) return print(text.trimEnd());
      await withFile(file, async (path) => {
        if (existsSync(path) && !force) throw new Error('it exists. Add --force to replace it.');
        await writeFile(path, text);
      });
      print(`Wrote ${file}.`);
    });
};
