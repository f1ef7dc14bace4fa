import type { Person } from '@certspar/core';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { theme, type Hue } from '../constants/theme';
import { serverUrl } from '../utils/serverUrl';
import AppText from './AppText';

interface Props {
  person: Omit<Person, 'id'>;
  size?: number;
  /** Rings it, as you or your opponent. */
  hue?: Hue;
}

export default function Avatar({ person, size = theme.size.touch, hue }: Props) {
  const [initial = ''] = person.displayName.toUpperCase();
  const ring = hue && {
    borderWidth: 2,
    borderColor: theme.colors[hue],
    backgroundColor: theme.washes[hue],
  };
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }, ring]}>
      <AppText
        variant="figure"
        tone={hue ?? 'soft'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial}
      </AppText>
      {person.avatarUrl !== null && (
        <Image source={serverUrl(person.avatarUrl)} alt="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.raised,
  },
});
