import { examDateProblem, profileSchema, type User } from '@certspar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAccountStore } from '../../store/useAccountStore';
import { localDayOf } from '../../utils/localDay';

const fieldsSchema = profileSchema.omit({ timezone: true }).extend({
  targetCertId: z.string().min(1, 'Choose the exam that you are studying for.'),
  targetCertName: z.string(),
});
export type ProfileFields = z.infer<typeof fieldsSchema>;

/** The form behind Onboarding and Edit profile. */
export function useProfileForm(user: User, onSaved?: () => void) {
  const schema = fieldsSchema.superRefine(({ examDate }, check) => {
    const message = examDate !== user.examDate && examDateProblem(examDate, localDayOf());
    if (message) check.addIssue({ code: 'custom', path: ['examDate'], message });
  });
  const form = useForm<ProfileFields>({
    resolver: zodResolver(schema),
    defaultValues: {
      displayName: user.displayName,
      targetCertId: user.targetCertId ?? '',
      targetCertName: user.targetCertName ?? '',
      examDate: user.examDate,
      reminderTime: user.reminderTime,
    },
  });
  const saveProfile = useAccountStore((account) => account.saveProfile);
  const { mutate, isPending, error } = useMutation({ mutationFn: saveProfile, onSuccess: onSaved });
  const save = form.handleSubmit(({ targetCertName, ...change }) => mutate(change));
  return { form, save: () => void save(), isSaving: isPending, error };
}
