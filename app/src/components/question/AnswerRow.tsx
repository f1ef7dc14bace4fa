import type { PastAttempt } from '@certspar/core';
import { useNavigation } from '@react-navigation/native';
import IconTile from '../IconTile';
import ListRow from '../ListRow';

interface Props extends Pick<PastAttempt, 'questionId' | 'stem' | 'choiceIndex' | 'correct'> {
  detail: string;
}

/** An answered question in a list, which opens for another look. */
export default function AnswerRow({ questionId, stem, choiceIndex, correct, detail }: Props) {
  const navigation = useNavigation();
  const verdict = correct ? 'Right' : choiceIndex === null ? 'Timed out' : 'Wrong';
  return (
    <ListRow
      leading={
        <IconTile
          icon={correct ? 'checkmark' : 'close'}
          hue={correct ? 'right' : 'wrong'}
          size={32}
        />
      }
      title={stem}
      detail={`${verdict} · ${detail}`}
      lines={2}
      onPress={() =>
        navigation.navigate('QuestionDetail', {
          questionId,
          ...(choiceIndex !== null && { choiceIndex }),
        })
      }
    />
  );
}
