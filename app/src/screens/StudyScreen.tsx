import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import TargetTopBar from '../components/catalog/TargetTopBar';
import DataView from '../components/DataView';
import Figure from '../components/Figure';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import SyncNotice from '../components/SyncNotice';
import { useStudyProgress, type StudyProgress } from '../hooks/practice/useStudyProgress';
import type { ScreenProps } from '../navigation/types';
import { dueCount } from '../utils/studyWording';

function sectionAllowance({ allowance, openSectionId }: StudyProgress): string {
  const left = allowance.sectionPracticesLeft;
  if (openSectionId) return 'Pick up where you left off';
  if (left === null) return 'One part of the syllabus at a time';
  return left === 0 ? 'Used this week. Resets Monday' : `${left} left this week`;
}

export default function StudyScreen({ navigation }: ScreenProps<'Study'>) {
  const source = useStudyProgress();

  return (
    <Screen header={<TargetTopBar title="Study" />}>
      <DataView source={source}>
        {({ reviewsDue }) => (
          <>
            <SyncNotice isCutOff={source.error !== null} />
            <Card>
              <Figure
                label="Due for review"
                value={dueCount(reviewsDue)}
                variant="figureHuge"
                tone={reviewsDue > 0 ? 'accent' : 'text'}
              />
              <AppText tone="soft">
                Questions that you miss come back just before you would forget them.
              </AppText>
              <Button
                label="Open Review"
                icon="refresh"
                kind={reviewsDue > 0 ? 'primary' : 'secondary'}
                onPress={() => navigation.navigate('Review')}
              />
            </Card>
          </>
        )}
      </DataView>
      <RowGroup>
        <ListRow
          icon="layers"
          title="Section Practice"
          detail={source.data && sectionAllowance(source.data)}
          onPress={() => navigation.navigate('SectionPicker')}
        />
        <ListRow
          icon="albums"

          title="Flashcards"
          detail="Sort key terms into known and unknown"
          onPress={() => navigation.navigate('Flashcards')}
        />
        <ListRow
          icon="book"

          title="Glossary"
          detail="Look up a term"
          onPress={() => navigation.navigate('Glossary')}
        />
        <ListRow
          icon="sparkles"

          title="Diagnosis"
          detail="Your weak areas, and what to do next"
          onPress={() => navigation.navigate('Diagnosis')}
        />
      </RowGroup>
    </Screen>
  );
}
