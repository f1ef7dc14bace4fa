import { PLAN_NAMES, type Subscription } from '@certspar/core';
import { useState } from 'react';
import { useCancelRenewal } from '../../hooks/plans/usePlans';
import { fullDate } from '../../utils/dateWording';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';

interface Props {
  subscription: Subscription;
}

export default function CancelPlan({ subscription: { plan, periodEndsAt } }: Props) {
  const [isAsking, setAsking] = useState(false);
  const { mutate, reset, isPending, error } = useCancelRenewal();

  function close() {
    setAsking(false);
    reset();
  }

  return (
    <>
      <Button label="Cancel subscription" kind="quiet" onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title="Cancel your subscription?"
          detail={`You keep ${PLAN_NAMES[plan]} until ${fullDate(periodEndsAt)}, then return to Free. Your progress stays.`}
          confirmLabel="Stop renewing"
          cancelLabel="Keep my plan"
          busy={isPending}
          error={error}
          onConfirm={() => mutate(undefined, { onSuccess: close })}
          onCancel={close}
        />
      )}
    </>
  );
}
