import { PLAN_NAMES, type Membership } from '@certspar/core';
import AppText from '../AppText';
import Card from '../Card';
import Figure from '../Figure';
import Pill from '../Pill';
import Row from '../Row';
import Stack from '../Stack';
import { INTERVAL_NAMES, membershipNews } from './planWording';

interface Props {
  membership: Membership;
}

export default function CurrentPlan({ membership }: Props) {
  const { plan, planInterval, subscription } = membership;
  const news = membershipNews(membership);
  return (
    <Card>
      <Stack gap="xs">
        <Row>
          <Figure label="Your plan" value={PLAN_NAMES[plan]} grow />
          {planInterval && (
            <Pill
              hue="right"
              label={subscription?.isTrial ? 'Trial' : INTERVAL_NAMES[planInterval]}
            />
          )}
        </Row>
        {news && (
          <AppText variant="small" tone={subscription?.renewal === 'failed' ? 'caution' : 'soft'}>
            {news}
          </AppText>
        )}
      </Stack>
    </Card>
  );
}
