import Ionicons from '@expo/vector-icons/Ionicons';
import { theme, type Tone } from '../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Always decoration: the control or text beside it carries the meaning. */
export default function Icon({ name, size = 20, tone = 'soft' }: Props) {
  return <Ionicons name={name} size={size} color={theme.colors[tone]} aria-hidden />;
}
