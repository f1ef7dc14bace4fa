import type { PlanPrice } from '@certspar/core';
import { appParts } from '../../config/parts';
import { useCheckout } from '../../hooks/plans/useCheckout';
import type { Plans } from '../../hooks/plans/usePlans';
import { useOnline } from '../../hooks/useOnline';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import Footnote from '../Footnote';
import Notice from '../Notice';
import Sheet from '../Sheet';
import { planPitch } from './planPitch';

interface Props {
  plans: Plans;
  price: PlanPrice;
}

export default function PlanActions({ plans, price }: Props) {
  const { WebPage } = appParts();
  const { place, page, confirmAgain, isBusy, error } = useCheckout();
  const isOnline = useOnline();
  const { note, actions } = planPitch(plans, price);

  if (confirmAgain) {
    return (
      <>
        <Notice
          hue="caution"
          message="Your order went through, but we couldn't confirm it yet. You won't be charged again."
        />
        <Button label="Confirm my order" onPress={confirmAgain} />
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={error} />
      <Footnote tone="soft">{note}</Footnote>
      {actions.map(({ label, order }, index) => (
        <Button
          key={label}
          label={label}
          kind={index === 0 ? 'primary' : 'quiet'}
          compact={index > 0}
          busy={isBusy && index === 0}
          disabled={!isOnline || (isBusy && index > 0)}
          onPress={() => place(order)}
        />
      ))}
      {page && (
        <Sheet tall title="Checkout" onClose={page.onClose}>
          <WebPage
            title="Checkout"
            url={page.url}
            onMessage={page.onMessage}
            onError={page.onError}
          />
        </Sheet>
      )}
    </>
  );
}
