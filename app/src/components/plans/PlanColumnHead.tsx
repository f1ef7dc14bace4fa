import { formatMoney, PLAN_NAMES, pricePerDay, type Plan, type PlanPrice } from '@certspar/core';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from '../AppText';
import RadioMark from '../RadioMark';
import Stack from '../Stack';
import Tappable from '../Tappable';
import { priceWords } from './planWording';

interface Props {
  plan: Plan;
  /** A plan without one cannot be chosen. */
  price: PlanPrice | undefined;
  isChosen: boolean;
  onChoose(price: PlanPrice): void;
}

// A third of a small phone has no room for a name or a price to grow, and neither may break.
const ONE_LINE = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: theme.growth.display,
} as const;

export default function PlanColumnHead({ plan, price, isChosen, onChoose }: Props) {
  const name = (
    <AppText variant="bodyStrong" tone={isChosen ? 'accent' : 'text'} {...ONE_LINE}>
      {PLAN_NAMES[plan]}
    </AppText>
  );
  if (!price) return <Stack style={[styles.cell, styles.fixed]}>{name}</Stack>;

  const perDay = `${formatMoney(pricePerDay(price))} a day`;
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={`${PLAN_NAMES[plan]}, ${priceWords(price)}, ${perDay}`}
      onPress={() => onChoose(price)}
      style={[styles.cell, styles.choice, isChosen && styles.chosen]}
    >
      <RadioMark isChosen={isChosen} />
      {name}
      <AppText variant="question" {...ONE_LINE}>
        {formatMoney(price)}
      </AppText>
      <AppText variant="small" tone="soft" {...ONE_LINE}>{`a ${price.interval}`}</AppText>
      <AppText variant="smallStrong" tone="soft" {...ONE_LINE}>
        {perDay}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.control,
  },
  fixed: { backgroundColor: theme.colors.inset },
  choice: {
    borderWidth: 1,
    borderColor: theme.colors.outlineStrong,
  },
  chosen: { borderColor: theme.colors.accent, backgroundColor: theme.washes.accent },
});
