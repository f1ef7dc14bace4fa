import { readFile } from 'node:fs/promises';
import type { GlossaryEntry } from '@certspar/core';
import { ModelFailure } from '@certspar/server/ai/model';
import type { WrittenQuestion } from '@certspar/server/ai/schemas';

export interface BankFile {
  questions: (WrittenQuestion & { section: string })[];
  glossary: GlossaryEntry[];
}

const BANK_FOLDER = new URL('../../bank/', import.meta.url);

export async function readBankFile(certId: string): Promise<BankFile> {
  try {
    return JSON.parse(await readFile(new URL(`${certId}.json`, BANK_FOLDER), 'utf8'));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    const advice = 'Set AI_BASE_URL to connect a real model.';
    throw new ModelFailure('denied', `The stand-in has no questions for ${certId}. ${advice}`);
  }
}
