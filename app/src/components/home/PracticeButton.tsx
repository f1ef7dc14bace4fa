import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useRoom } from '../../hooks/useRoom';
import AppText from '../AppText';
import Icon from '../Icon';
import Tappable from '../Tappable';

interface Props {
  /** What a tap will bring, such as "10 questions". */
  detail: string;
  isLocked: boolean;
  onPress(): void;
}

export default function PracticeButton({ detail, isLocked, onPress }: Props) {
  const tone = isLocked ? 'soft' : 'onHue';
  const halo = useRoom().isNarrow ? undefined : styles.halo;
  return (
    <View style={halo}>
      <View style={halo}>
        <Tappable
          aria-label={`Practice, ${detail}`}
          onPress={() => onPress()}
          style={[styles.button, isLocked ? styles.locked : styles.lit]}
        >
          <Icon
            name={isLocked ? 'lock-closed' : 'play'}
            size={28}
            tone={isLocked ? 'caution' : tone}
          />
          <AppText variant="question" tone={tone} maxFontSizeMultiplier={1.2} style={styles.word}>
            Practice
          </AppText>
          <AppText variant="smallStrong" tone={tone} align="center" maxFontSizeMultiplier={1.2}>
            {detail}
          </AppText>
        </Tappable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    padding: 5,
    borderWidth: 1,
    borderColor: theme.washes.accent,
    borderRadius: theme.radius.full,
  },
  button: {
    width: theme.size.roundButton,
    height: theme.size.roundButton,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: theme.space.xs,
    borderRadius: theme.radius.full,
  },
  lit: { backgroundColor: theme.colors.accent, boxShadow: theme.glows.accent },
  locked: {
    backgroundColor: theme.colors.raised,
    borderWidth: 1,
    borderColor: theme.colors.outlineStrong,
  },
  word: { fontWeight: '900', letterSpacing: 1.2, textTransform: 'uppercase' },
});
