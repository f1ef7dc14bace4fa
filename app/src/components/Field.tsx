import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { theme } from '../constants/theme';
import AppText from './AppText';
import Stack from './Stack';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A form control with its label above, and its error or hint below. */
export default function Field({ label, hint, error, children }: Props) {
  const note = error ?? hint;
  return (
    <Stack gap="sm">
      <AppText variant="label">{label}</AppText>
      {children}
      {note !== undefined && (
        <AppText
          variant="small"
          tone={error ? 'wrong' : 'faint'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </AppText>
      )}
    </Stack>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    minHeight: theme.size.control,
    paddingHorizontal: theme.space.md,
    borderWidth: 1,
    borderColor: theme.colors.outlineStrong,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.inset,
  },
});
