import { useReducedMotion, type CSSStyle } from 'react-native-reanimated';
import { theme } from '../constants/theme';

const { press, reveal, bar } = theme.motion;

const MOTIONS = {
  press: {
    transitionProperty: ['opacity', 'backgroundColor', 'borderColor'],
    transitionDuration: press,
  },
  reveal: {
    animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
    animationDuration: reveal,
  },
  bar: {
    animationName: { from: { width: '0%' } },
    animationDuration: bar,
    transitionProperty: 'width',
    transitionDuration: bar,
  },
} satisfies Record<keyof typeof theme.motion, CSSStyle>;

/** The style that moves an animated view, or none when the system asks for less motion. */
export function useMotion(name: keyof typeof MOTIONS) {
  return useReducedMotion() ? undefined : MOTIONS[name];
}
