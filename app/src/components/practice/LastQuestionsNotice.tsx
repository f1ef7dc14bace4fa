import type { HeldSet } from '../../store/practice/useStudyStore';
import { counted } from '../../utils/wording';
import Notice from '../Notice';

interface Props {
  set: HeldSet;
}

/** Says, on its first question, why a set is short. */
export default function LastQuestionsNotice({ set }: Props) {
  if (!set.endsAllowance || set.position > 0) return null;
  const left = counted(set.questions.length, 'question');
  return <Notice hue="caution" message={`This set is the ${left} you have left this week.`} />;
}
