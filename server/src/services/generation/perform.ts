import { ModelFailure, NO_TOKENS, type TokenUsage } from '../../ai/model';
import { defineTerms } from '../../ai/tasks/defineTerms';
import { rewriteDistractors } from '../../ai/tasks/rewriteDistractors';
import { solveBlind } from '../../ai/tasks/solveBlind';
import { writeQuestions } from '../../ai/tasks/writeQuestions';
import type { Context } from '../../context';
import type { Db } from '../../db/connection';
import { holdSyllabus, listNearestStems } from '../../db/queries/questions/banks';
import { findDrafts } from '../../db/queries/generation/drafts';
import { lockFill, saveFillTallies } from '../../db/queries/generation/fills';
import { searchTerms } from '../../db/queries/questions/glossary';
import { addUsage, deleteCall } from '../../db/queries/generation/modelCalls';
import type { Fill } from '../../db/tables/generation';
import type { Call } from './dispatch';
import { storeRewrites, storeVerdicts } from './draftChecks';
import { storeTerms, storeWritten } from './intake';
import { noteCallEnd } from './patience';
import { publishHeldDrafts } from './publish';
import { excerptOf } from './rejections';

const STEMS_SHOWN = 60;

interface Outcome {
  usage: TokenUsage;
  failure?: ModelFailure;
  store(transaction: Db, fill: Fill): Promise<void>;
}

async function runTask({ db, model, random, closing }: Context, call: Call): Promise<Outcome> {
  const { task, certId, syllabus, slots } = call;
  const setting = { model, syllabus, random, signal: closing };

  if (task === 'define') {
    const known = (await searchTerms(db, certId)).map(({ term }) => term);
    const reply = await defineTerms(setting, known);
    return { ...reply, store: (transaction, fill) => storeTerms(transaction, fill, reply) };
  }
  if (task === 'write') {
    const known = await listNearestStems(db, certId, slots, STEMS_SHOWN);
    const reply = await writeQuestions(setting, slots, known);
    const batch = { ...reply, slots, syllabusVersion: syllabus.syllabusVersion };
    return {
      ...reply,
      store: (transaction, fill) => storeWritten(transaction, fill, batch, random),
    };
  }

  const drafts = await findDrafts(db, call.draftIds);
  const items = drafts.map(({ item }) => item);
  if (task === 'rewrite') {
    const { usage, entries } = await rewriteDistractors(setting, items);
    return {
      usage,
      store: (transaction, fill) => storeRewrites(transaction, fill, drafts, entries, random),
    };
  }
  const { usage, entries } = await solveBlind(setting, items);
  return {
    usage,
    async store(transaction, fill) {
      await storeVerdicts(transaction, fill, drafts, entries);
      await publishHeldDrafts(transaction, fill, syllabus.language);
    },
  };
}

/** Makes a call, outside any transaction. A model's failure is an outcome like any other. */
export async function performCall(context: Context, call: Call): Promise<Outcome> {
  try {
    return await runTask(context, call);
  } catch (failure) {
    if (!(failure instanceof ModelFailure)) throw failure;
    const { certId, task } = call;
    context.log.warn({ certId, task, reason: excerptOf(failure.message) }, 'model call failed');
    return {
      failure,
      usage: failure.partial?.usage ?? NO_TOKENS,
      async store(transaction, fill) {
        // An outage says nothing about the drafts, so they wait as they are.
        if (failure.isOutage) return;
        await storeVerdicts(transaction, fill, await findDrafts(transaction, call.draftIds), []);
      },
    };
  }
}

/** Ends a call and stores what came of it in one transaction, so that nothing is stored twice. */
export async function settleCall({ db }: Context, call: Call, outcome: Outcome): Promise<void> {
  const { day, certId, task, forGuest } = call;
  const { usage, failure, store } = outcome;
  // A request that no model ran is given back, or a long outage would use up the day's budget.
  const isRefunded = failure?.kind === 'unreachable' || failure?.kind === 'denied';
  const counts = { ...usage, calls: isRefunded ? -1 : 0, failures: failure ? 1 : 0 };

  await db.transaction().execute(async (transaction) => {
    await holdSyllabus(transaction, certId);
    const isStillOurs = await deleteCall(transaction, call.id);
    const fill = await lockFill(transaction, call);
    await addUsage(transaction, [{ day, certId, task, forGuest, ...counts }]);
    if (!isStillOurs) return;
    noteCallEnd(fill, failure);
    await store(transaction, fill);
    await saveFillTallies(transaction, fill);
  });
}
