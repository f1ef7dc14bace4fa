import { sumOf, TopicPlanner, type ModelTask, type Slot, type Syllabus } from '@certspar/core';
import type { Db } from '../../db/connection';
import { countByTopic } from '../../db/queries/questions/banks';
import { listUncheckedDrafts } from '../../db/queries/generation/drafts';
import { searchTerms } from '../../db/queries/questions/glossary';
import { listCalls } from '../../db/queries/generation/modelCalls';
import type { Draft, Fill, Wait } from '../../db/tables/generation';
import { hasRunDry, isWorthAsking } from './patience';

/** One model call that a fill could make now. */
export interface Step {
  task: ModelTask;
  urgent: boolean;
  slots: Slot[];
  draftIds: number[];
}

export interface Plan {
  /** Urgent ones first. */
  steps: Step[];
  stillAwaited: Wait[];
  isBusy: boolean;
  isEmpty: boolean;
  isFull: boolean;
}

/** Small, so that a reply comes soon and a bad one costs little. */
const BATCH = 5;
/** Someone who waits gets spare questions written, so that a rejection costs no second round. */
const OVERSUPPLY = 1.5;

const within = <Thing extends Slot>(things: Thing[], sectionId?: string) =>
  things.filter((thing) => thing.sectionId === (sectionId ?? thing.sectionId));

function checkingSteps(drafts: Pick<Draft, 'id' | 'awaits' | 'callId'>[], urgent: boolean): Step[] {
  return (['solve', 'rewrite'] as const).flatMap((task) => {
    const ids = drafts
      .filter((draft) => draft.awaits === task && !draft.callId)
      .map(({ id }) => id);
    return Array.from({ length: Math.ceil(ids.length / BATCH) }, (_, at) => ({
      task,
      urgent,
      slots: [],
      draftIds: ids.slice(at * BATCH, (at + 1) * BATCH),
    }));
  });
}

async function planQuestions(db: Db, fill: Fill, { sections }: Syllabus, seats: number) {
  const calls = await listCalls(db, fill);
  const topics = await countByTopic(db, fill.certId);
  const drafts = await listUncheckedDrafts(db, fill.certId);
  const beingWritten = calls.flatMap(({ slots }) => slots);
  const coming = [...drafts, ...beingWritten];
  const covered = [...topics, ...coming.map((slot) => ({ ...slot, count: 1 }))];
  const planner = new TopicPlanner(sections, covered, (slot) => isWorthAsking(fill, slot));
  const practiceCount = (sectionId?: string) =>
    sumOf(within(topics, sectionId), (topic) => topic.practiceCount);

  function writingSteps(count: number, urgent: boolean, sectionId?: string): Step[] {
    return Array.from({ length: Math.min(Math.ceil(count / BATCH), seats) }).flatMap(() => {
      const slots = planner.take(BATCH, sectionId);
      coming.push(...slots);
      return slots.length > 0 ? { task: 'write', urgent, slots, draftIds: [] } : [];
    });
  }

  const stillAwaited = fill.awaited
    .filter(({ sectionId }) => !sectionId || sections.some(({ id }) => id === sectionId))
    .filter(({ sectionId, needed }) => practiceCount(sectionId) < needed);
  const pressing = new Set<(typeof drafts)[number]>();
  const urgentWrites = stillAwaited.flatMap(({ sectionId, needed }) => {
    const wanted = Math.ceil((needed - practiceCount(sectionId)) * OVERSUPPLY);
    for (const draft of within(drafts, sectionId).slice(0, wanted)) pressing.add(draft);
    return writingSteps(wanted - within(coming, sectionId).length, true, sectionId);
  });

  const activeCount = sumOf(topics, ({ count }) => count);
  const emptySections = fill.forGuest ? 0 : planner.countEmptySections();
  const unplanned = Math.max(fill.target - activeCount - coming.length, emptySections);
  const unhurried = drafts.filter((draft) => !pressing.has(draft));
  // A part-filled batch can wait for the drafts that are being written.
  const isWorthACall = ({ draftIds }: Step) => draftIds.length === BATCH || !beingWritten.length;

  return {
    steps: [
      ...checkingSteps([...pressing], true),
      ...urgentWrites,
      ...checkingSteps(unhurried, false).filter(isWorthACall),
      ...writingSteps(unplanned, false),
    ],
    stillAwaited,
    isBusy: calls.length > 0,
    isEmpty: activeCount === 0,
    isFull: activeCount >= fill.target && stillAwaited.length === 0,
  };
}

/** One call at a time, since each must know the terms that the last one wrote. */
async function planGlossary(db: Db, fill: Fill): Promise<Plan> {
  const isBusy = (await listCalls(db, fill)).length > 0;
  const count = (await searchTerms(db, fill.certId)).length;
  const stillAwaited = fill.awaited.filter(({ needed }) => count < needed);
  const isFull = count >= fill.target;
  const step: Step = { task: 'define', urgent: stillAwaited.length > 0, slots: [], draftIds: [] };
  const steps = isBusy || isFull || hasRunDry(fill) ? [] : [step];
  return { steps, stillAwaited, isBusy, isEmpty: count === 0, isFull };
}

/** What a locked fill should do next, given all that is published, drafted or being written. */
export function planFill(db: Db, fill: Fill, syllabus: Syllabus, seats: number): Promise<Plan> {
  return fill.kind === 'glossary'
    ? planGlossary(db, fill)
    : planQuestions(db, fill, syllabus, seats);
}
