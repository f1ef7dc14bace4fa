import { Refusal } from '../../errors';
import { requestQuestions } from '../banks/demand';

/** Refuses a draw for which nothing is being written, so that no caller waits for ever. */
export const requireQuestions: typeof requestQuestions = async (context, certId, demand) => {
  const status = await requestQuestions(context, certId, demand);
  if (status.state !== 'unavailable') return status;
  throw new Refusal(503, 'bank_unavailable', status.message ?? 'There are no questions yet.');
};
