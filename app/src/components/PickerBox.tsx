import { StyleSheet } from 'react-native';
import { theme } from '../constants/theme';
import AppText from './AppText';
import { fieldStyles } from './Field';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';

interface Props {
  label: string;
  value: string | null;
  placeholder: string;
  icon: IconName;
  onPress(): void;
}

/** Looks like a text box, and opens a picker. */
export default function PickerBox({ label, value, placeholder, icon, onPress }: Props) {
  return (
    <Tappable
      aria-label={`${label}: ${value || placeholder}`}
      onPress={() => onPress()}
      style={[fieldStyles.box, styles.roomy]}
    >
      <AppText variant="input" tone={value ? 'text' : 'faint'} grow>
        {value || placeholder}
      </AppText>
      <Icon name={icon} tone="faint" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  roomy: { paddingVertical: theme.space.md },
});
