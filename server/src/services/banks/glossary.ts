import { setTimeout as sleep } from 'node:timers/promises';
import type { Glossary } from '@certspar/core';
import type { Context } from '../../context';
import { searchTerms } from '../../db/queries/questions/glossary';
import { completeGlossary, requestTerms } from './demand';
import { describeFill, requireStanding } from './status';
import type { Visitor } from './visitors';

/** An empty glossary is given a moment, so that a quick model or a quick failure needs no poll. */
const GRACE = { looks: 40, everyMs: 75 };

/** A certification's terms, or those that match. Reading an empty glossary starts it. */
export async function readGlossary(
  context: Context,
  certId: string,
  query: string,
  visitor: Visitor,
): Promise<Glossary> {
  const { db } = context;
  const key = { certId, kind: 'glossary' } as const;
  let standing = await requireStanding(db, key);

  if (standing.published === 0) {
    const { state, message } = await requestTerms(context, certId, visitor);
    if (state === 'unavailable') return { state, message, items: [] };
    for (let look = 0; look < GRACE.looks; look++) {
      await sleep(GRACE.everyMs);
      standing = await requireStanding(db, key);
      if (standing.published > 0 || standing.state !== 'running') break;
    }
  } else if (visitor.learner && (await completeGlossary(context, certId, standing))) {
    standing = await requireStanding(db, key);
  }

  const { state, message } = describeFill(key, standing, standing.target ?? 1);
  return { state, message, items: await searchTerms(db, certId, query) };
}
