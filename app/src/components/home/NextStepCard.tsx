import { StyleSheet } from 'react-native';
import { theme, type Tone } from '../../constants/theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon, { type IconName } from '../Icon';
import Row from '../Row';

interface Props {
  icon: IconName;
  tone: Tone;
  value: string;
  unit?: string;
  caption: string;
  onPress?(): void;
}

export default function NextStepCard({ icon, tone, value, unit = '', caption, onPress }: Props) {
  return (
    <Card aria-label={`${value}${unit} ${caption}`} onPress={onPress} style={styles.card}>
      <Row justify="space-between">
        <Icon name={icon} tone={tone} />
        {onPress && <Icon name="chevron-forward" size={16} tone="faint" />}
      </Row>
      <AppText
        variant={value.length > 2 ? 'figure' : 'figureLarge'}
        numberOfLines={1}
        style={styles.value}
      >
        {value}
        <AppText variant="button" style={styles.value}>
          {unit}
        </AppText>
      </AppText>
      <AppText variant="small" tone="soft" numberOfLines={3}>
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 100, gap: theme.space.xs, padding: theme.space.md },
  value: { lineHeight: theme.type.figureLarge.lineHeight },
});
