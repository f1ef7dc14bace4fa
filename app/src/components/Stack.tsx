import { View, type ViewProps, type ViewStyle } from 'react-native';
import { theme, type Space } from '../constants/theme';

export interface StackProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
}

export default function Stack({ gap, align, justify, grow, style, ...rest }: StackProps) {
  const layout = { gap: gap && theme.space[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}
