import { useNavigation } from '@react-navigation/native';
import { useLearner } from '../../hooks/useLearner';
import { studyNow } from '../../store/practice/studyClock';
import { greetingAt } from '../../utils/studyWording';
import Avatar from '../Avatar';
import TargetTopBar from '../catalog/TargetTopBar';
import Tappable from '../Tappable';

export default function HomeHeader() {
  const navigation = useNavigation();
  const learner = useLearner();
  return (
    <TargetTopBar
      title={`${greetingAt(studyNow())}, ${learner.displayName}`}
      trailing={
        <Tappable
          aria-label="Your profile"
          onPress={() => navigation.navigate('Tabs', { screen: 'ProfileTab' })}
        >
          <Avatar person={learner} hue="accent" />
        </Tappable>
      }
    />
  );
}
