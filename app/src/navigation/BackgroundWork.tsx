import { useBattleWatch } from '../hooks/battle/useBattleWatch';
import { useLiveMessages } from '../hooks/community/useLiveMessages';
import { usePlanSync } from '../hooks/plans/usePlanSync';
import { useStudySync } from '../hooks/practice/useStudySync';
import { useReminderSchedule } from '../hooks/study/useReminderSchedule';
import { useAccountSync } from '../hooks/account/useAccountSync';
import { useOpenSocket } from '../hooks/useSocket';

/** What runs for as long as a learner is signed in, whichever screen is showing. */
export default function BackgroundWork() {
  useAccountSync();
  useStudySync();
  useBattleWatch();
  useLiveMessages();
  useReminderSchedule();
  usePlanSync();
  useOpenSocket();
  return null;
}
