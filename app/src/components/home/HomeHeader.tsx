import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLearner } from '../../hooks/useLearner';
import { studyNow } from '../../store/practice/studyClock';
import { useAccountStore } from '../../store/useAccountStore';
import { greetingAt } from '../../utils/studyWording';
import { toast } from '../../utils/toast';
import Avatar from '../Avatar';
import CertificationSheet from '../catalog/CertificationSheet';
import Tappable from '../Tappable';
import TopBar from '../TopBar';

export default function HomeHeader() {
  const navigation = useNavigation();
  const learner = useLearner();
  const saveProfile = useAccountStore((account) => account.saveProfile);
  const [isChoosing, setChoosing] = useState(false);

  return (
    <>
      <TopBar
        eyebrow={learner.targetCertName}
        title={`${greetingAt(studyNow())}, ${learner.displayName}`}
        onChangeCertification={() => setChoosing(true)}
        trailing={
          <Tappable
            aria-label="Your profile"
            onPress={() => navigation.navigate('Tabs', { screen: 'ProfileTab' })}
          >
            <Avatar person={learner} hue="accent" />
          </Tappable>
        }
      />
      {isChoosing && (
        <CertificationSheet
          onClose={() => setChoosing(false)}
          onChoose={({ id }) =>
            saveProfile({ targetCertId: id }).catch((error: Error) => toast('error', error.message))
          }
        />
      )}
    </>
  );
}
