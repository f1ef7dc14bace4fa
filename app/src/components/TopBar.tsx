import type { ReactNode } from 'react';
import { theme } from '../constants/theme';
import { useLeave } from '../hooks/useLeave';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';
import Stack from './Stack';
import Tappable from './Tappable';

interface Props {
  title: string;
  /** Small capitals above the title. */
  eyebrow?: string;
  /** Makes the heading a button that changes the certification named in the eyebrow. */
  onChangeCertification?(): void;
  /** The button that leaves the screen. Tabs have none. */
  leave?: 'back' | 'close';
  /** A smaller title, for a name that someone else chose. */
  compact?: boolean;
  trailing?: ReactNode;
}

export default function TopBar(props: Props) {
  const { title, eyebrow, onChangeCertification, leave, compact, trailing } = props;
  const onLeave = useLeave();
  const heading = (
    <>
      {eyebrow !== undefined && (
        <Row gap="xs">
          <AppText
            variant="label"
            tone="accent"
            numberOfLines={1}
            maxFontSizeMultiplier={theme.growth.pinned}
          >
            {eyebrow}
          </AppText>
          {onChangeCertification && <Icon name="chevron-down" size={14} tone="accent" />}
        </Row>
      )}
      <AppText
        variant={compact ? 'question' : 'title'}
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={theme.growth.display}
      >
        {title}
      </AppText>
    </>
  );

  return (
    <Row gap="md">
      {leave === 'back' && <IconButton icon="chevron-back" label="Back" onPress={onLeave} />}
      {leave === 'close' && <IconButton icon="close" label="Close" onPress={onLeave} />}
      <Stack grow>
        {onChangeCertification ? (
          <Tappable
            aria-label={`${title}. ${eyebrow}. Change certification`}
            onPress={() => onChangeCertification()}
          >
            {heading}
          </Tappable>
        ) : (
          heading
        )}
      </Stack>
      {trailing}
    </Row>
  );
}
