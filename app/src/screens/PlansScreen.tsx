import { nearestPrice, planIntervalSchema, type PaidPlan, type PlanInterval } from '@certspar/core';
import { useState } from 'react';
import DataView from '../components/DataView';
import ErrorNotice from '../components/ErrorNotice';
import Notice from '../components/Notice';
import OfflineNotice from '../components/OfflineNotice';
import CancelPlan from '../components/plans/CancelPlan';
import CurrentPlan from '../components/plans/CurrentPlan';
import PlanActions from '../components/plans/PlanActions';
import PlanTable from '../components/plans/PlanTable';
import { INTERVAL_NAMES } from '../components/plans/planWording';
import Screen from '../components/Screen';
import Switcher from '../components/Switcher';
import TopBar from '../components/TopBar';
import { usePlans } from '../hooks/plans/usePlans';
import { useLearner } from '../hooks/useLearner';

const INTERVALS = planIntervalSchema.options.map((value) => ({
  value,
  label: INTERVAL_NAMES[value],
}));

export default function PlansScreen() {
  const source = usePlans();
  const [interval, chooseInterval] = useState(useLearner().planInterval ?? 'month');
  const [plan, choosePlan] = useState<PaidPlan>('standard');
  const plans = source.data;
  const price = plans && nearestPrice(plans.prices, { plan, interval });

  return (
    <Screen
      header={<TopBar leave="back" title="Plans" />}
      footer={plans && price && <PlanActions plans={plans} price={price} />}
    >
      <DataView source={source}>
        {({ membership, prices }) => (
          <>
            <OfflineNotice consequence="Changing your plan needs a connection." />
            <ErrorNotice error={source.error} onRetry={source.reload} />
            <CurrentPlan membership={membership} />
            {prices.length > 0 ? (
              <Switcher<PlanInterval>
                options={INTERVALS}
                value={interval}
                onChange={chooseInterval}
              />
            ) : (
              <Notice message="Buying a plan is unavailable in this version of Certspar." />
            )}
            <PlanTable
              prices={prices}
              interval={interval}
              chosen={price?.plan}
              onChoose={choosePlan}
            />
            {membership.subscription?.renewal === 'automatic' && (
              <CancelPlan subscription={membership.subscription} />
            )}
          </>
        )}
      </DataView>
    </Screen>
  );
}
