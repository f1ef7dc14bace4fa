import { accuracyOf, liveStreak, sumOf } from '@certspar/core';
import { useModeTotals } from '../../hooks/practice/useHistory';
import { useStudyProgress } from '../../hooks/practice/useStudyProgress';
import { MODE_NAMES, percentOf } from '../../utils/studyWording';
import { grouped } from '../../utils/wording';
import Card from '../Card';
import Figure from '../Figure';
import Pill from '../Pill';
import Row from '../Row';
import Rule from '../Rule';

const UNKNOWN = '—';

export default function ProfileFigures() {
  const progress = useStudyProgress().data;
  const totals = useModeTotals().data;
  const sum = (field: 'answered' | 'correct') => sumOf(totals ?? [], (total) => total[field]);
  const answered = sum('answered');
  const accuracy = percentOf(accuracyOf({ answered, correct: sum('correct') }));
  const streak = progress && grouped(liveStreak(progress, progress.today));

  return (
    <Card>
      <Row wrap justify="space-around">
        <Figure align="center" label="Streak" value={streak ?? UNKNOWN} />
        <Figure align="center" label="Answered" value={totals ? grouped(answered) : UNKNOWN} />
        <Figure align="center" label="Accuracy" value={answered > 0 ? `${accuracy}%` : UNKNOWN} />
      </Row>
      {answered > 0 && (
        <>
          <Rule />
          <Row wrap justify="center">
            {totals?.map((total) => (
              <Pill
                key={total.mode}
                label={`${MODE_NAMES[total.mode]} ${grouped(total.answered)}`}
              />
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}
