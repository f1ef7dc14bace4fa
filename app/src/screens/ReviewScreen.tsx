import { SET_SIZE } from '@certspar/core';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import ListRow from '../components/ListRow';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import StateMessage from '../components/StateMessage';
import TopBar from '../components/TopBar';
import { useDueReviews } from '../hooks/practice/useDueReviews';
import { useLearner } from '../hooks/useLearner';
import type { ScreenProps } from '../navigation/types';
import { dueCount } from '../utils/studyWording';
import { counted } from '../utils/wording';

export default function ReviewScreen({ navigation }: ScreenProps<'Review'>) {
  const { targetCertName } = useLearner();
  const { source, begin } = useDueReviews();
  const count = source.data?.length ?? 0;

  const footer = count > 0 && (
    <>
      <AppText variant="small" tone="faint" align="center">
        Reviews don’t count toward your weekly limit
      </AppText>
      <Button
        label={`Review ${counted(Math.min(count, SET_SIZE), 'question')}`}
        icon="refresh"
        onPress={() => navigation.navigate('Practice', begin())}
      />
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
        header={
          count > 0 ? <AppText variant="label">{dueCount(count)} due today</AppText> : undefined
        }
        renderItem={({ question, stage }) => (
          <Card flush>
            <ListRow
              title={question.stem}
              detail={`${stage === 0 ? 'Missed last time' : `${stage} right in a row`} · ${question.sectionName}`}
              lines={2}
            />
          </Card>
        )}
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
