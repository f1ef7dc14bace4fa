import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { theme } from '../constants/theme';
import { fieldStyles } from './Field';
import Icon, { type IconName } from './Icon';

export interface TextBoxProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** Spoken, not shown: put the box in a `Field` to show one. */
  label: string;
  icon?: IconName;
  invalid?: boolean;
}

export default function TextBox({ label, icon, invalid, style, ...rest }: TextBoxProps) {
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, isFocused && styles.focused, invalid && styles.invalid]}>
      {icon && <Icon name={icon} tone="faint" />}
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={theme.growth.reading}
        placeholderTextColor={theme.colors.faint}
        cursorColor={theme.colors.accent}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, rest.multiline && styles.multiline, style]}
        {...rest}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  focused: { borderColor: theme.colors.accent },
  invalid: { borderColor: theme.colors.wrong },
  input: {
    ...theme.type.input,
    flex: 1,
    minWidth: 0,
    minHeight: theme.size.touch,
    alignSelf: 'stretch',
    paddingVertical: theme.space.md,
    color: theme.colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top' },
});
