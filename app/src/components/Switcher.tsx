import { StyleSheet } from 'react-native';
import { theme } from '../constants/theme';
import AppText from './AppText';
import Row from './Row';
import Tappable from './Tappable';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Chooses one of two or three views of a screen. */
export default function Switcher<Value extends string>({ options, value, onChange }: Props<Value>) {
  return (
    <Row role="tablist" gap="xs" align="stretch" style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, isChosen && styles.chosen]}
          >
            <AppText
              variant="bodyStrong"
              tone={isChosen ? 'accent' : 'soft'}
              align="center"
              maxFontSizeMultiplier={theme.growth.pinned}
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: theme.space.xs,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.inset,
  },
  option: { flex: 1, justifyContent: 'center', borderRadius: theme.radius.control },
  chosen: {
    backgroundColor: theme.washes.accent,
    borderWidth: 1,
    borderColor: theme.colors.accent,
  },
});
