import type { TextVariant, Tone } from '../constants/theme';
import AppText from './AppText';
import Stack, { type StackProps } from './Stack';

interface Props extends Pick<StackProps, 'grow' | 'align'> {
  label: string;
  value: string;
  /** Small words after the number, such as "of 312". */
  unit?: string;
  variant?: TextVariant;
  tone?: Tone;
}

/** A heavy number under a small label. */
export default function Figure({ label, value, unit, variant = 'figure', tone, ...layout }: Props) {
  return (
    <Stack
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
      {...layout}
    >
      <AppText variant="label">{label}</AppText>
      <AppText variant={variant} tone={tone}>
        {value}
        {unit !== undefined && (
          // A nested line height would replace the number's own and clip it.
          <AppText
            variant="small"
            tone="soft"
            style={{ lineHeight: undefined }}
          >{` ${unit}`}</AppText>
        )}
      </AppText>
    </Stack>
  );
}
