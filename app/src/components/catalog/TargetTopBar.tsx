import { useState, type ReactNode } from 'react';
import { useLearner } from '../../hooks/useLearner';
import { useAccountStore } from '../../store/useAccountStore';
import { toast } from '../../utils/toast';
import TopBar from '../TopBar';
import CertificationSheet from './CertificationSheet';

interface Props {
  title: string;
  compact?: boolean;
  trailing?: ReactNode;
}

/** A top bar that names the learner's target certification and lets them change it. */
export default function TargetTopBar(props: Props) {
  const { targetCertName } = useLearner();
  const saveProfile = useAccountStore((account) => account.saveProfile);
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <TopBar {...props} eyebrow={targetCertName} onChangeCertification={() => setChoosing(true)} />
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
