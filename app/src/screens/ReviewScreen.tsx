import Button from '../components/Button';
import Footnote from '../components/Footnote';
import GroupLabel from '../components/GroupLabel';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import StateMessage from '../components/StateMessage';
import DueReviewRow from '../components/study/DueReviewRow';
import TopBar from '../components/TopBar';
import { useDueReviews } from '../hooks/practice/useDueReviews';
import { useLearner } from '../hooks/useLearner';
import type { ScreenProps } from '../navigation/types';
import { dueCount } from '../utils/studyWording';
import { counted } from '../utils/wording';

export default function ReviewScreen({ navigation }: ScreenProps<'Review'>) {
  const { targetCertName } = useLearner();
  const { source, setSize, cardCount, begin } = useDueReviews();
  const count = source.data?.length ?? 0;

  const footer = count > 0 && (
    <>
      <Footnote>Reviews don&apos;t count toward your weekly limit</Footnote>
      {setSize > 0 && (
        <Button
          label={`Review ${counted(setSize, 'question')}`}
          icon="refresh"
          onPress={() => navigation.navigate('Practice', begin())}
        />
      )}
      {cardCount > 0 && (
        <Button
          label={`Review ${counted(cardCount, 'card')}`}
          icon="albums"
          kind={setSize > 0 ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('Flashcards', { deck: 'review' })}
        />
      )}
    </>
  );

  return (
    <Screen
      scrolls={false}
      header={<TopBar leave="back" eyebrow={targetCertName} title="Review" />}
      footer={footer}
    >
      <PagedList
        source={source}
        header={count > 0 ? <GroupLabel>{dueCount(count)} due today</GroupLabel> : undefined}
        renderItem={(item) => <DueReviewRow item={item} />}
        empty={
          <StateMessage
            icon="checkmark-done"
            hue="right"
            title="Nothing due – come back tomorrow."
            detail="Questions that you miss return here just before you would forget them."
          />
        }
      />
    </Screen>
  );
}
