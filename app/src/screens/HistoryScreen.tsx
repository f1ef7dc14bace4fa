import { accuracyOf, type AttemptMode } from '@certspar/core';
import { useState } from 'react';
import AppText from '../components/AppText';
import Button from '../components/Button';
import GroupLabel from '../components/GroupLabel';
import Icon from '../components/Icon';
import ListRow from '../components/ListRow';
import PagedList from '../components/PagedList';
import AnswerRow from '../components/question/AnswerRow';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import Stack from '../components/Stack';
import StateMessage from '../components/StateMessage';
import TopBar from '../components/TopBar';
import { useHistory, useModeTotals } from '../hooks/practice/useHistory';
import type { ScreenProps } from '../navigation/types';
import { shortDate } from '../utils/dateWording';
import { MODE_NAMES, percentOf } from '../utils/studyWording';
import { counted } from '../utils/wording';

export default function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const [shownMode, setShownMode] = useState<AttemptMode>();
  const totals = useModeTotals().data ?? [];
  const history = useHistory(shownMode);

  const byMode = (
    <Stack gap="md">
      <RowGroup label="By mode">
        {totals
          .filter(({ mode }) => !shownMode || mode === shownMode)
          .map((total) => (
            <ListRow
              key={total.mode}
              title={MODE_NAMES[total.mode]}
              detail={`${counted(total.answered, 'attempt')} · ${percentOf(accuracyOf(total))}% right`}
              trailing={
                shownMode ? (
                  <AppText variant="smallStrong" tone="accent">
                    Show all
                  </AppText>
                ) : (
                  <Icon name="filter" tone="faint" />
                )
              }
              onPress={() => setShownMode(shownMode ? undefined : total.mode)}
            />
          ))}
      </RowGroup>
      <GroupLabel>Latest first</GroupLabel>
    </Stack>
  );

  return (
    <Screen scrolls={false} header={<TopBar leave="back" title="History" />}>
      <PagedList
        source={history}
        header={totals.length > 0 ? byMode : undefined}
        renderItem={(attempt) => (
          <RowGroup>
            <AnswerRow
              {...attempt}
              detail={`${MODE_NAMES[attempt.mode]} · ${shortDate(attempt.answeredAt)}`}
            />
          </RowGroup>
        )}
        empty={
          <StateMessage
            icon="time"
            title="No answers yet"
            detail="Every question that you answer is listed here."
          >
            <Button label="Start practice" onPress={() => navigation.navigate('Practice')} />
          </StateMessage>
        }
      />
    </Screen>
  );
}
