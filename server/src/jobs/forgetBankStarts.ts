import { forgetOldVisitors } from '../services/banks/visitors';
import type { Job } from './job';

export const forgetBankStartsJob: Job = {
  name: 'forget_bank_starts',
  schedule: 'hourly',
  run: forgetOldVisitors,
};
