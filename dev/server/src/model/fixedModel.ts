import type { LanguageModel } from '@certspar/server/ai/model';

export function createFixedModel(): LanguageModel {
  return { complete: () => Promise.reject(new Error('The fixed model has no reply to this.')) };
}
