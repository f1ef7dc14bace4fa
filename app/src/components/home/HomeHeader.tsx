import { countCharacters } from '@certspar/core';
import { useNavigation } from '@react-navigation/native';
import { useLearner } from '../../hooks/useLearner';
import { studyNow } from '../../store/practice/studyClock';
import { greetingAt } from '../../utils/studyWording';
import Avatar from '../Avatar';
import TargetTopBar from '../catalog/TargetTopBar';
import Tappable from '../Tappable';

const LONG_NAME = 12;

export default function HomeHeader() {
  const navigation = useNavigation();
  const learner = useLearner();
  return (
    <TargetTopBar
      compact={countCharacters(learner.displayName) > LONG_NAME}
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
