import { nextMonday, PLAN_ALLOWANCES, PLAN_NAMES, type PracticeLimit } from '@certspar/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useToday } from '../../hooks/practice/useToday';
import { useLearner } from '../../hooks/useLearner';
import type { RootRoutes } from '../../navigation/types';
import { dayName } from '../../utils/dateWording';
import Button from '../Button';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import StateMessage from '../StateMessage';

interface Props {
  limit: PracticeLimit;
}

/** Fills a screen that a weekly limit has closed, and points to what is still open. */
export default function LimitNotice({ limit }: Props) {
  const navigation = useNavigation();
  const { plan } = useLearner();
  const resetDay = dayName(nextMonday(useToday()));
  const allowed =
    limit === 'section_limit'
      ? 'one Section Practice'
      : `${PLAN_ALLOWANCES[plan].practiceQuestionsAWeek ?? 'limited'} practice questions`;
  const open = (route: keyof RootRoutes) => () => navigation.dispatch(StackActions.replace(route));

  return (
    <>
      <StateMessage
        icon="lock-closed"
        hue="caution"
        title="Weekly limit reached"
        detail={`${PLAN_NAMES[plan]} includes ${allowed} a week. Resets ${resetDay}.`}
      >
        <Button label="See Plans" onPress={open('Plans')} />
      </StateMessage>
      <RowGroup label="Still free this week">
        <ListRow
          icon="refresh"
          title="Review"
          detail="Go over what you missed"
          onPress={open('Review')}
        />
        <ListRow
          icon="sunny"
          hue="caution"
          title="Daily Question"
          detail="Keeps your streak going"
          onPress={open('DailyQuestion')}
        />
        <ListRow
          icon="flash"
          title="Battle"
          detail="Five questions against a rival"
          onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'BattleTab' }))}
        />
      </RowGroup>
    </>
  );
}
