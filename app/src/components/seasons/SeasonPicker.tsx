import { START_RATING, type Season, type SeasonChoice } from '@certspar/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTimeLeft } from '../../hooks/seasons/useTimeLeft';
import { SEASON_NAMES } from '../../utils/seasonWording';
import { grouped } from '../../utils/wording';
import AppText from '../AppText';
import ListRow from '../ListRow';
import Pill from '../Pill';
import RadioMark from '../RadioMark';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';
import Tappable from '../Tappable';

interface Props {
  value: SeasonChoice;
  /** The chosen season, once it has loaded. */
  season: Season | undefined;
  onChange(value: SeasonChoice): void;
}

const CHOICES = [
  { choice: 'current', icon: 'flash', detail: 'Moves with every ranked battle' },
  { choice: 'previous', icon: 'trophy', detail: 'The final table' },
] as const;

/** The season's countdown, which opens the choice between this season and the last. */
export default function SeasonPicker({ value, season, onChange }: Props) {
  const [isOpen, setOpen] = useState(false);
  const timeLeft = useTimeLeft(value === 'current' ? season : undefined);
  const label = timeLeft ?? SEASON_NAMES[value];

  return (
    <>
      <Tappable
        aria-label={`${label}. Change season`}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Pill
          icon={timeLeft ? 'time-outline' : undefined}
          label={label}
          trailingIcon="chevron-down"
        />
      </Tappable>
      {isOpen && (
        <Sheet title="Choose a season" onClose={() => setOpen(false)}>
          <RowGroup>
            {CHOICES.map(({ choice, icon, detail }) => (
              <ListRow
                key={choice}
                icon={icon}
                title={SEASON_NAMES[choice]}
                detail={detail}
                trailing={<RadioMark isChosen={choice === value} />}
                onPress={() => {
                  onChange(choice);
                  setOpen(false);
                }}
              />
            ))}
          </RowGroup>
          <AppText variant="small" tone="soft">
            A new season starts every Monday at 00:00 UTC, with everyone at {grouped(START_RATING)}.
            Your deviation score compares your rating with the others&apos;: 50 is average, and 60
            is ahead of about five players in six.
          </AppText>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-start', justifyContent: 'center' },
});
