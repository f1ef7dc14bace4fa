import { Text, type TextProps } from 'react-native';
import { theme, type TextVariant, type Tone } from '../constants/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Takes the room that is left in a row, and wraps inside it. */
  grow?: boolean;
}

export default function AppText({ variant = 'body', tone, align, grow, style, ...rest }: Props) {
  const color = theme.colors[tone ?? (variant === 'label' ? 'faint' : 'text')];
  const isDisplaySize = variant === 'title' || variant.startsWith('figure');
  return (
    <Text
      maxFontSizeMultiplier={isDisplaySize ? theme.growth.display : theme.growth.reading}
      style={[
        theme.type[variant],
        { color, textAlign: align, flexShrink: 1 },
        grow && { flexGrow: 1, flexBasis: 0 },
        style,
      ]}
      {...rest}
    />
  );
}
