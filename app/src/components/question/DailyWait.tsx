import { useDraw } from '../../hooks/practice/useDraw';
import { useLearner } from '../../hooks/useLearner';
import { refreshPack } from '../../store/practice/refresh';
import StateMessage from '../StateMessage';
import DrawWait from './DrawWait';

/** Has an empty bank written. The Daily Question takes its place as soon as a pack brings one. */
export default function DailyWait() {
  const learner = useLearner();
  const draw = useDraw(
    async () => (await refreshPack(learner, { fillsEmptyBank: true }))?.bank ?? {},
  );
  if (!draw.data) return <DrawWait draw={draw} />;
  return (
    <StateMessage
      icon="sunny"
      hue="caution"
      title="No Daily Question just now"
      detail="Look again later, or choose another certification on Home."
    />
  );
}
