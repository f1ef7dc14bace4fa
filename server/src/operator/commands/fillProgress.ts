import { setTimeout as sleep } from 'node:timers/promises';
import type { FillProgress } from '@certspar/core';
import { Presets, SingleBar } from 'cli-progress';
import type { DataContext } from '../../context';
import { SetupError } from '../../errors';
import { orderQuestions, readFillProgress } from '../../services/banks/oversight';

const LOOK_EVERY_MS = 250;
/** A running server takes up an order at once, so this long without a call means that there is none. */
const MOST_IDLE_LOOKS = 40;

const STOPPED_BECAUSE = {
  running: 'No server is working on this database. The order stands until one starts.',
  exhausted: 'The model had nothing new that passed the checks. See `questions report`.',
  failed: 'The model failed.',
  over_budget: "Today's share of AI_DAILY_CALLS is spent.",
};

async function follow(context: DataContext, started: FillProgress): Promise<FillProgress> {
  const format = `${started.certId} {bar} {value} of {total} questions`;
  const bar = new SingleBar({ format, noTTYOutput: true }, Presets.shades_classic);
  let progress = started;
  let idleLooks = 0;
  bar.start(progress.target, progress.activeCount);
  try {
    while (progress.state === 'running' && idleLooks < MOST_IDLE_LOOKS) {
      await sleep(LOOK_EVERY_MS);
      const { activeCount: before } = progress;
      progress = await readFillProgress(context.db, started.certId);
      idleLooks = progress.callsUnderWay > 0 || progress.activeCount > before ? 0 : idleLooks + 1;
      bar.setTotal(Math.max(progress.target, progress.activeCount));
      bar.update(progress.activeCount);
    }
    return progress;
  } finally {
    bar.stop();
  }
}

/** Orders questions and draws a bar on stderr until the fill ends. Falling short is an error. */
export async function generateWithProgress(context: DataContext, certId: string, count: number) {
  const started = await orderQuestions(context, certId, count);
  const { state, activeCount, lastError } = await follow(context, started);
  const summary = `${certId} has ${activeCount} questions.`;
  if (state === 'complete') return summary;
  throw new SetupError([summary, STOPPED_BECAUSE[state], lastError].filter(Boolean).join(' '));
}
