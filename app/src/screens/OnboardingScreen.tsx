import type { User } from '@certspar/core';
import Button from '../components/Button';
import ErrorNotice from '../components/ErrorNotice';
import ProfileFormFields from '../components/profile/ProfileFormFields';
import Screen from '../components/Screen';
import TopBar from '../components/TopBar';
import { useAccountSync } from '../hooks/account/useAccountSync';
import { useProfileForm } from '../hooks/account/useProfileForm';
import { useTrialStore } from '../store/practice/useTrialStore';
import { useAccountStore } from '../store/useAccountStore';

interface Props {
  user: User;
}

export default function OnboardingScreen({ user }: Props) {
  useAccountSync();
  const signOut = useAccountStore((account) => account.signOut);
  const trial = useTrialStore((state) => state.trial);
  const tried = trial && { targetCertId: trial.certId, targetCertName: trial.certName };
  const { form, save, isSaving, error } = useProfileForm({ ...user, ...tried });

  return (
    <Screen
      header={
        <TopBar
          eyebrow="One last step"
          title="Your goal"
          trailing={<Button label="Sign out" kind="quiet" compact onPress={signOut} />}
        />
      }
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label="Start studying" busy={isSaving} onPress={save} />
        </>
      }
    >
      <ProfileFormFields control={form.control} />
    </Screen>
  );
}
