import { useEffect, useEffectEvent, useState } from 'react';
import Button from '../components/Button';
import ConfirmSheet from '../components/ConfirmSheet';
import ErrorNotice from '../components/ErrorNotice';
import OfflineNotice from '../components/OfflineNotice';
import AvatarEditor from '../components/profile/AvatarEditor';
import ProfileFormFields from '../components/profile/ProfileFormFields';
import Screen from '../components/Screen';
import Stack from '../components/Stack';
import TopBar from '../components/TopBar';
import { useProfileForm } from '../hooks/account/useProfileForm';
import { useLearner } from '../hooks/useLearner';
import { useLeave } from '../hooks/useLeave';
import { useLeaveGuard } from '../hooks/useLeaveGuard';

export default function EditProfileScreen() {
  const [isSaved, setSaved] = useState(false);
  const { form, save, isSaving, error } = useProfileForm(useLearner(), () => setSaved(true));
  const leaving = useLeaveGuard(form.formState.isDirty && !isSaved);

  // Leaving waits for the render in which the guard has stood down.
  const leave = useEffectEvent(useLeave());
  useEffect(() => {
    if (isSaved) leave();
  }, [isSaved]);

  return (
    <Screen
      header={<TopBar leave="back" title="Edit profile" />}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label="Save" busy={isSaving} onPress={save} />
        </>
      }
    >
      <OfflineNotice consequence="Saving needs a connection." />
      <Stack gap="xl">
        <AvatarEditor />
        <ProfileFormFields control={form.control} />
      </Stack>
      {leaving && (
        <ConfirmSheet
          title="Discard your changes?"
          detail="What you changed here has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          {...leaving}
        />
      )}
    </Screen>
  );
}
