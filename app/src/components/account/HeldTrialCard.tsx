import { useNavigation } from '@react-navigation/native';
import { useTrialStore } from '../../store/practice/useTrialStore';
import OfflineNotice from '../OfflineNotice';
import RowCard from '../RowCard';

/** The way back into the trial that the device holds, which needs no connection. */
export default function HeldTrialCard() {
  const navigation = useNavigation();
  const trial = useTrialStore((state) => state.trial);
  if (!trial) return <OfflineNotice consequence="Connect once to get your trial questions." />;

  const { certId, certName, answers, questions } = trial;
  return (
    <RowCard
      icon="play"
      title={answers.length < questions.length ? 'Continue your trial' : 'See your trial result'}
      detail={`${certName} · ${answers.length} of ${questions.length} answered`}
      lines={2}
      onPress={() => navigation.navigate('Trial', { certId })}
    />
  );
}
