import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { appParts } from '../../config/parts';
import type { ProfileFields } from '../../hooks/account/useProfileForm';
import { localDayOf } from '../../utils/localDay';
import CertificationSheet from '../catalog/CertificationSheet';
import Field from '../Field';
import FormText from '../FormText';
import IconButton from '../IconButton';
import PickerBox from '../PickerBox';
import Row from '../Row';
import Stack from '../Stack';

interface Props {
  control: Control<ProfileFields>;
}

export default function ProfileFormFields({ control }: Props) {
  const { DateInput, push } = appParts();
  const [isChoosing, setChoosing] = useState(false);
  const certId = useController({ control, name: 'targetCertId' });
  const certName = useController({ control, name: 'targetCertName' });
  const exam = useController({ control, name: 'examDate' });
  const reminder = useController({ control, name: 'reminderTime' });

  return (
    <Stack gap="xl">
      <Field label="Target certification" error={certId.fieldState.error?.message}>
        <PickerBox
          label="Target certification"
          value={certName.field.value}
          placeholder="Choose your exam"
          icon="chevron-down"
          onPress={() => setChoosing(true)}
        />
      </Field>
      <Field
        label="Exam date (optional)"
        hint="Home counts the days down for you."
        error={exam.fieldState.error?.message}
      >
        <Row>
          <Stack grow>
            <DateInput
              label="Exam date"
              mode="date"
              minimum={localDayOf()}
              value={exam.field.value}
              onChange={exam.field.onChange}
            />
          </Stack>
          {exam.field.value !== null && (
            <IconButton
              icon="close"
              label="Clear the date"
              onPress={() => exam.field.onChange(null)}
            />
          )}
        </Row>
      </Field>
      <Field
        label="Reminder time"
        hint={
          push ? 'When your Daily Question arrives.' : 'Reminders are unavailable in this version.'
        }
        error={reminder.fieldState.error?.message}
      >
        <DateInput
          label="Reminder time"
          mode="time"
          value={reminder.field.value}
          onChange={(time) => reminder.field.onChange(time ?? '')}
        />
      </Field>
      <FormText
        control={control}
        name="displayName"
        label="Name"
        hint="Other learners see it in battles and posts."
        autoComplete="nickname"
        selectTextOnFocus
      />
      {isChoosing && (
        <CertificationSheet
          onClose={() => setChoosing(false)}
          onChoose={({ id, name }) => {
            certId.field.onChange(id);
            certName.field.onChange(name);
          }}
        />
      )}
    </Stack>
  );
}
