import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { isSameName, matchSections, type SectionChange } from '@certspar/core';
import type { StoredEntry } from '../../db/queries/catalog/catalogEntries';
import type { SectionRow } from '../../db/tables/catalog';
import type { CheckedDraft } from './drafts';

const NEW_ENTRY: Omit<StoredEntry, 'id'> = {
  name: '',
  issuer: '',
  code: null,
  aliases: [],
  category: 'Other',
  region: 'global',
  language: 'en',
  syllabusVersion: null,
  basis: null,
  source: null,
  active: true,
  sections: [],
};

/** The faults of a draft that show only beside what is stored. */
export function problemsOf({ content, placeOf }: CheckedDraft, stored?: StoredEntry): string[] {
  if (!stored) {
    return (['name', 'issuer', 'sections'] as const)
      .filter((field) => !content[field])
      .map((field) => `${placeOf([field])}: ${content.id} is new, so it needs this.`);
  }
  const isKnown = (name: string) => stored.sections.some((known) => isSameName(known.name, name));
  // A file that has been imported once names a former name that is gone, and is still right.
  return (content.sections ?? []).flatMap(({ name, formerName }, index) =>
    formerName && !isKnown(formerName) && !isKnown(name)
      ? `${placeOf(['sections', index, 'formerName'])}: ${stored.id} has no section "${formerName}".`
      : [],
  );
}

function reviseSections(stored: StoredEntry, syllabus: SectionChange[]): SectionRow[] {
  const matches = matchSections(syllabus, stored.sections);
  const current = syllabus.map((section, position) => {
    const known = matches[position] ?? { id: randomUUID(), weight: null, topics: [] };
    const { name, weight = known.weight, topics = known.topics } = section;
    return { id: known.id, certId: stored.id, name, position, weight, topics, active: true };
  });
  const dropped = stored.sections.filter((section) => !matches.includes(section));
  return [...current, ...dropped.map((section) => ({ ...section, active: false }))];
}

function describeSection(after: SectionRow, before: SectionRow | undefined): string[] {
  if (!before) return [`section "${after.name}": added`];
  const changes = [
    before.active !== after.active && (after.active ? 'brought back' : 'dropped'),
    before.name !== after.name && `renamed from "${before.name}"`,
    before.position !== after.position && `moved to place ${after.position + 1}`,
    before.weight !== after.weight && `weight now ${after.weight ?? 'unknown'}`,
    !isDeepStrictEqual(before.topics, after.topics) && 'topics changed',
  ].filter(Boolean);
  return changes.length > 0 ? [`section "${after.name}": ${changes.join(', ')}`] : [];
}

/** What a draft makes of a certification, with each difference in words. */
export function revise({ content }: CheckedDraft, stored?: StoredEntry) {
  const { sections: syllabus, ...fields } = content;
  const before = stored ?? { ...NEW_ENTRY, id: content.id };
  const sections = syllabus ? reviseSections(before, syllabus) : before.sections;
  const earlier = new Map(before.sections.map((section) => [section.id, section]));

  const fieldChanges = (Object.keys(fields) as (keyof typeof fields)[])
    .filter((field) => !isDeepStrictEqual(before[field], fields[field]))
    .map((key) => `${key}: ${JSON.stringify(before[key])} → ${JSON.stringify(fields[key])}`);
  const sectionChanges = sections.flatMap((after) => describeSection(after, earlier.get(after.id)));
  return {
    entry: { ...before, ...fields, sections },
    isNew: !stored,
    changes: [...fieldChanges, ...sectionChanges],
    changesSyllabus: sectionChanges.length > 0,
    droppedOrBack: sections.filter(({ id, active }) => earlier.get(id)?.active === !active),
  };
}
