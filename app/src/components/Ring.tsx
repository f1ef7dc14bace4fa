import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { theme, type Tone } from '../constants/theme';
import Stack from './Stack';

interface Props {
  /** From 0 to 1, drawn clockwise from the top. */
  share: number;
  size: number;
  thickness: number;
  tone?: Tone;
  children: ReactNode;
}

export default function Ring({ share, size, thickness, tone = 'accent', children }: Props) {
  const centre = size / 2;
  const radius = centre - thickness / 2;
  const length = 2 * Math.PI * radius;
  const circle = { cx: centre, cy: centre, r: radius, fill: 'none', strokeWidth: thickness };
  return (
    <Stack align="center" justify="center" style={{ width: size, height: size }}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={theme.colors.outline} />
          {share > 0 && (
            <Circle
              {...circle}
              stroke={theme.colors[tone]}
              strokeLinecap="round"
              strokeDasharray={`${length * share} ${length}`}
            />
          )}
        </Svg>
      </View>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fromTop: { transform: [{ rotate: '-90deg' }] },
});
