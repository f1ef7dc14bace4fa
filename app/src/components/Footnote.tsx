import type { ComponentProps } from 'react';
import { theme } from '../constants/theme';
import AppText from './AppText';

/** A quiet, centred line, such as the one above a screen's main button. */
export default function Footnote(props: ComponentProps<typeof AppText>) {
  return (
    <AppText
      variant="small"
      tone="faint"
      align="center"
      maxFontSizeMultiplier={theme.growth.pinned}
      {...props}
    />
  );
}
