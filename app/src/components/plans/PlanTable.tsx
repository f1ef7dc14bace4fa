import {
  nearestPrice,
  PLAN_ALLOWANCES,
  PLAN_NAMES,
  planSchema,
  type PaidPlan,
  type PlanAllowance,
  type PlanInterval,
  type PlanPrice,
} from '@certspar/core';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from '../AppText';
import Row from '../Row';
import RowGroup from '../RowGroup';
import Stack from '../Stack';
import PlanColumnHead from './PlanColumnHead';

interface Props {
  prices: PlanPrice[];
  interval: PlanInterval;
  chosen: PaidPlan | undefined;
  onChoose(plan: PaidPlan): void;
}

const PLANS = planSchema.options;
const limit = (count: number | null) => String(count ?? 'No limit');
const COMPARED: [label: string, read: (allowance: PlanAllowance) => string][] = [
  ['Practice questions a week', (allowance) => limit(allowance.practiceQuestionsAWeek)],
  ['Section Practice a week', (allowance) => limit(allowance.sectionPracticesAWeek)],
  ['Ask AI questions a day', (allowance) => limit(allowance.aiQuestionsADay)],
  ['Ads', ({ hasAds }) => (hasAds ? 'Yes' : 'None')],
];

/** Each label has a line of its own above its three values, so that they fit a small phone. */
export default function PlanTable({ prices, interval, chosen, onChoose }: Props) {
  return (
    <RowGroup>
      <Row role={chosen && 'radiogroup'} align="stretch" style={styles.row}>
        {PLANS.map((plan) => (
          <PlanColumnHead
            key={plan}
            plan={plan}
            price={plan === 'free' ? undefined : nearestPrice(prices, { plan, interval })}
            isChosen={plan === chosen}
            onChoose={(price) => onChoose(price.plan)}
          />
        ))}
      </Row>
      {COMPARED.map(([label, read]) => {
        const spoken = PLANS.map((plan) => `${PLAN_NAMES[plan]}: ${read(PLAN_ALLOWANCES[plan])}`);
        return (
          <Stack
            key={label}
            gap="xs"
            accessible
            role="group"
            aria-label={[label, ...spoken].join('. ')}
            style={styles.row}
          >
            <AppText variant="small" tone="faint" align="center">
              {label}
            </AppText>
            <Row>
              {PLANS.map((plan) => (
                <AppText
                  key={plan}
                  variant="heading"
                  tone={plan === chosen ? 'accent' : 'text'}
                  align="center"
                  maxFontSizeMultiplier={theme.growth.pinned}
                  grow
                >
                  {read(PLAN_ALLOWANCES[plan])}
                </AppText>
              ))}
            </Row>
          </Stack>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: theme.space.sm, paddingVertical: theme.space.md },
});
