import type { RejectionReason } from '@certspar/core';
import { PROMPT_VERSION } from '../../ai/prompts';
import type { NewRejection } from '../../db/queries/generation/drafts';
import type { FillKey } from '../../db/tables/generation';

const EXCERPT_LENGTH = 300;

/** Enough of a model's text to know it by, in a form that can always be stored. */
export const excerptOf = (text: string) => text.slice(0, EXCERPT_LENGTH).replaceAll('\0', '');

export function rejectionOf(
  { certId, kind }: FillKey,
  text: string,
  reason: RejectionReason,
  { model, promptVersion = PROMPT_VERSION }: { model: string; promptVersion?: string },
): NewRejection {
  return { certId, kind, excerpt: excerptOf(text), reason, model, promptVersion };
}
