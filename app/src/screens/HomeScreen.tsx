import DataView from '../components/DataView';
import DailyCard from '../components/home/DailyCard';
import HomeHeader from '../components/home/HomeHeader';
import NextSteps from '../components/home/NextSteps';
import PracticeLauncher from '../components/home/PracticeLauncher';
import ReminderNudge from '../components/home/ReminderNudge';
import StreakCard from '../components/home/StreakCard';
import Screen from '../components/Screen';
import SyncNotice from '../components/SyncNotice';
import { useStudyProgress } from '../hooks/practice/useStudyProgress';

export default function HomeScreen() {
  const source = useStudyProgress();
  return (
    <Screen header={<HomeHeader />}>
      <DataView source={source}>
        {(progress) => (
          <>
            <SyncNotice isCutOff={source.error !== null} />
            <StreakCard overview={progress} />
            <PracticeLauncher progress={progress} />
            <NextSteps overview={progress} />
            <DailyCard overview={progress} />
          </>
        )}
      </DataView>
      <ReminderNudge />
    </Screen>
  );
}
