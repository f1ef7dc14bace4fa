import type { Plan } from '../account/schemas';

/** What a plan allows. Null means no limit. */
export interface PlanAllowance {
  practiceQuestionsAWeek: number | null;
  sectionPracticesAWeek: number | null;
  aiQuestionsADay: number;
  hasAds: boolean;
}

export const PLAN_ALLOWANCES: Record<Plan, PlanAllowance> = {
  free: { practiceQuestionsAWeek: 30, sectionPracticesAWeek: 1, aiQuestionsADay: 20, hasAds: true },
  lite: {
    practiceQuestionsAWeek: 100,
    sectionPracticesAWeek: 1,
    aiQuestionsADay: 50,
    hasAds: true,
  },
  standard: {
    practiceQuestionsAWeek: null,
    sectionPracticesAWeek: null,
    aiQuestionsADay: 200,
    hasAds: false,
  },
};

export const PLAN_NAMES: Record<Plan, string> = {
  free: 'Free',
  lite: 'Lite',
  standard: 'Standard',
};
