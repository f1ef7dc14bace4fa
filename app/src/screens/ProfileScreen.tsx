import { PLAN_NAMES } from '@certspar/core';
import Avatar from '../components/Avatar';
import IconButton from '../components/IconButton';
import ListRow from '../components/ListRow';
import DeleteAccountRow from '../components/profile/DeleteAccountRow';
import ProfileFigures from '../components/profile/ProfileFigures';
import ReminderRow from '../components/profile/ReminderRow';
import SignOutRow from '../components/profile/SignOutRow';
import RowCard from '../components/RowCard';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import TopBar from '../components/TopBar';
import { useLearner } from '../hooks/useLearner';
import type { ScreenProps } from '../navigation/types';
import { fullDate } from '../utils/dateWording';

export default function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const learner = useLearner();
  const { displayName, email, plan, targetCertName, examDate } = learner;
  const examDay = examDate ? fullDate(examDate) : 'Not set';
  const edit = () => navigation.navigate('EditProfile');

  return (
    <Screen
      header={
        <TopBar
          eyebrow="You and your settings"
          title="Profile"
          trailing={<IconButton icon="pencil" label="Edit profile" onPress={edit} />}
        />
      }
    >
      <RowCard
        leading={<Avatar person={learner} size={56} hue="accent" />}
        title={displayName}
        detail={email ?? undefined}
        lines={1}
        onPress={edit}
      />
      <ProfileFigures />
      <RowGroup label="Study">
        <ListRow
          icon="time"
          title="History"
          detail="Every answer you have given"
          onPress={() => navigation.navigate('History')}
        />
        <ListRow
          icon="ribbon"
          title="Target certification"
          detail={targetCertName}
          onPress={edit}
        />
        <ListRow icon="calendar" title="Exam date" detail={examDay} onPress={edit} />
        <ReminderRow onPress={edit} />
      </RowGroup>
      <RowGroup label="Account">
        <ListRow
          icon="card"
          title="Plan"
          detail={PLAN_NAMES[plan]}
          onPress={() => navigation.navigate('Plans')}
        />
        <ListRow
          icon="ban"
          title="Blocked users"
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <SignOutRow />
        <DeleteAccountRow />
      </RowGroup>
    </Screen>
  );
}
