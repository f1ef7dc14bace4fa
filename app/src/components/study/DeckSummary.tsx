import { counted } from '../../utils/wording';
import StateMessage from '../StateMessage';

interface Props {
  /** For each card, whether it was known. */
  verdicts: boolean[];
}

export default function DeckSummary({ verdicts }: Props) {
  const known = verdicts.filter(Boolean).length;
  const unknown = verdicts.length - known;
  return (
    <StateMessage
      icon="checkmark-done"
      hue="right"
      title={verdicts.length > 0 ? `You knew ${known} of ${verdicts.length}` : 'No cards are due'}
      detail={
        unknown > 0
          ? `${counted(unknown, 'unknown card')} will be in your review tomorrow.`
          : 'Cards that you mark unknown come back in Review.'
      }
    />
  );
}
