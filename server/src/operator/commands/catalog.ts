import { certIdSchema } from '@certspar/core';
import { InvalidArgumentError, type Command } from 'commander';
import { addCertification, editCertification, requireEntry } from '../../services/catalog/editing';
import { readList, readWeight } from '../../services/catalog/files/cells';
import { listCatalog } from '../../services/catalog/search';
import { addCatalogFileCommands } from './catalogFiles';
import { printCatalogReport } from './catalogReport';
import { parsedBy, type Commands } from '../tools';

function collectSection(text: string, earlier: object[] = []): object[] {
  const [name, weight, topics, formerName, ...rest] = text.split('|').map((part) => part.trim());
  if (rest.length > 0) throw new InvalidArgumentError('Part the topics with semicolons.');
  const section = {
    name,
    ...(weight && { weight: readWeight(weight) }),
    ...(topics && { topics: readList(topics) }),
    ...(formerName && { formerName }),
  };
  return [...earlier, section];
}

const SECTION_HELP = `
Give --section once for each section of the whole syllabus, in order:
  --section "NAME | WEIGHT | TOPIC; TOPIC | FORMER NAME"
Only the name is needed. A section that is not given is dropped.`;

function withFieldOptions(command: Command): Command {
  return command
    .option('--name <text>', 'its official name')
    .option('--issuer <text>', 'who awards it')
    .option('--code <text>', 'its exam code')
    .option('--aliases <list>', 'other names to find it by, parted by semicolons', readList)
    .option('--category <text>', 'such as Cloud or Finance')
    .option('--region <text>', 'where it is taken, or global')
    .option('--language <tag>', 'the language of its questions, such as en or pt-BR')
    .option('--syllabus-version <text>', 'the version of its syllabus')
    .option('--basis <basis>', 'source if the sections were checked, or else recalled')
    .option('--source <text>', 'what they were checked against')
    .option('--section <section>', 'one section; see below', collectSection)
    .addHelpText('after', SECTION_HELP);
}

/** An option given as empty text clears its field. */
function fieldsOf({ section, ...options }: Record<string, unknown>) {
  const fields = Object.entries(options).map(
    ([key, value]) => [key, value === '' ? null : value] as const,
  );
  return { ...Object.fromEntries(fields), ...(section !== undefined && { sections: section }) };
}

export const catalogCommands: Commands = (program, tools) => {
  const { withData, print, printTable, printFields } = tools;
  const catalog = program.command('catalog').description('keep certifications and their syllabi');
  const commandOnOne = (name: string, description: string) =>
    catalog
      .command(name)
      .description(description)
      .argument('<certId>', 'such as aws-clf', parsedBy(certIdSchema));

  async function save(service: typeof editCertification, id: string, fields: object) {
    printCatalogReport(tools, await withData((context) => service(context, { ...fields, id })));
  }

  catalog
    .command('list')
    .description('list certifications, inactive ones too')
    .argument('[words...]', 'what to search for')
    .action(async (words: string[]) => {
      const { items } = await withData((context) => listCatalog(context, words.join(' ')));
      printTable(items, {
        Id: ({ id }) => id,
        Code: ({ code }) => code,
        Active: ({ active }) => active,
        Questions: ({ questionCount }) => questionCount,
        Name: ({ name }) => name,
      });
    });

  commandOnOne('show', 'show a certification and its syllabus').action(async (id: string) => {
    const { sections, ...entry } = await withData((context) => requireEntry(context, id));
    printFields({ ...entry, aliases: entry.aliases.join('; ') || null });
    for (const [index, { name, weight, topics }] of sections.entries()) {
      print(`\n${index + 1}. ${name}${weight === null ? '' : ` (${weight}%)`}`);
      for (const topic of topics) print(`   - ${topic}`);
    }
  });

  withFieldOptions(commandOnOne('add', 'add one, with a name, an issuer and sections')).action(
    (id: string, options: Record<string, unknown>) => save(addCertification, id, fieldsOf(options)),
  );
  withFieldOptions(commandOnOne('edit', 'change the fields given, and keep the rest')).action(
    (id: string, options: Record<string, unknown>) =>
      save(editCertification, id, fieldsOf(options)),
  );
  commandOnOne('deactivate', 'retire one; its questions and history stay').action((id: string) =>
    save(editCertification, id, { active: false }),
  );
  commandOnOne('reactivate', 'offer a retired one again').action((id: string) =>
    save(editCertification, id, { active: true }),
  );
  addCatalogFileCommands(catalog, tools);
};
