import { fieldStyles } from '@certspar/app/src/components/Field';
import type { DateInputProps } from '@certspar/app/src/config/parts';
import { theme } from '@certspar/app/src/constants/theme';
import type { CSSProperties } from 'react';
import { View } from 'react-native';

export default function BrowserDateInput({
  label,
  mode,
  value,
  minimum,
  onChange,
}: DateInputProps) {
  return (
    <View style={fieldStyles.box}>
      <input
        aria-label={label}
        type={mode}
        min={minimum}
        value={value ?? ''}
        onChange={({ target }) => onChange(target.value || null)}
        style={{ ...INPUT, color: value ? theme.colors.text : theme.colors.faint }}
      />
    </View>
  );
}

const INPUT: CSSProperties = {
  ...theme.type.input,
  flex: 1,
  alignSelf: 'stretch',
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};
