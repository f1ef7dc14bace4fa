import type { BankStatus } from '@certspar/core';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from '../AppText';
import Ring from '../Ring';
import Spinner from '../Spinner';
import Stack from '../Stack';
import StateMessage from '../StateMessage';

interface Props {
  status: BankStatus;
  onRetry(): void;
}

/** Stands in for questions that are still being written, or that could not be. */
export default function BankWait({ status, onRetry }: Props) {
  const { state, needed, message } = status;
  if (state === 'unavailable') {
    return (
      <StateMessage
        icon="hourglass"
        hue="caution"
        title="No questions yet"
        detail={message ?? ''}
        onRetry={onRetry}
      />
    );
  }

  const ready = Math.min(status.published, needed);
  return (
    <Stack gap="md" align="center" justify="center" style={styles.area}>
      <Stack
        accessible
        role="progressbar"
        aria-label={`${ready} of ${needed} questions ready`}
        aria-live="polite"
        aria-valuemin={0}
        aria-valuemax={needed}
        aria-valuenow={ready}
        style={styles.ring}
      >
        <Ring share={ready / needed} size={theme.size.roundButton} thickness={12}>
          <AppText variant="figureTimer">{ready}</AppText>
          <AppText variant="label">of {needed}</AppText>
        </Ring>
      </Stack>
      <AppText variant="question" align="center" role="heading">
        Writing your questions
      </AppText>
      <AppText tone="soft" align="center">
        AI writes each one from the syllabus, then solves it again without the answer. You start as
        soon as they are ready.
      </AppText>
      <Spinner inline />
    </Stack>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, padding: theme.space.lg },
  ring: { marginBottom: theme.space.sm },
});
