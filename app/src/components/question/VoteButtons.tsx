import { voteReasonSchema, type VoteReason, type VoteValue } from '@certspar/core';
import { useVote } from '../../hooks/practice/useVote';
import AppText from '../AppText';
import Chip from '../Chip';
import Row from '../Row';

interface Props {
  questionId: string;
  onRecord?: VoteValue | null;
}

const REASON_NAMES: Record<VoteReason, string> = {
  wrong_key: 'Wrong key',
  unclear: 'Unclear',
  outdated: 'Outdated',
  off_syllabus: 'Off the syllabus',
};

/** A second tap withdraws a vote or a reason. */
export default function VoteButtons({ questionId, onRecord = null }: Props) {
  const [{ value, reason }, cast] = useVote(questionId, onRecord);
  const toggle = (tapped: VoteValue) => cast({ value: tapped === value ? null : tapped });
  return (
    <>
      <Row wrap justify="space-between">
        <AppText variant="small" tone="faint">
          Rate this question
        </AppText>
        <Row>
          <Chip
            label="Good"
            icon="thumbs-up-outline"
            hue="right"
            isOn={value === 'good'}
            onPress={() => toggle('good')}
          />
          <Chip
            label="Bad"
            icon="thumbs-down-outline"
            hue="wrong"
            isOn={value === 'bad'}
            onPress={() => toggle('bad')}
          />
        </Row>
      </Row>
      {value === 'bad' && (
        <>
          <AppText variant="small" tone="soft" role="status">
            Thanks. What is wrong with it? (optional)
          </AppText>
          <Row wrap>
            {voteReasonSchema.options.map((option) => (
              <Chip
                key={option}
                label={REASON_NAMES[option]}
                isOn={option === reason}
                onPress={() => cast({ value, reason: option === reason ? null : option })}
              />
            ))}
          </Row>
        </>
      )}
    </>
  );
}
