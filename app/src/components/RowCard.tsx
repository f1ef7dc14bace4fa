import type { ComponentProps } from 'react';
import Card from './Card';
import ListRow from './ListRow';

/** A row with a card to itself. */
export default function RowCard(props: ComponentProps<typeof ListRow>) {
  return (
    <Card flush>
      <ListRow {...props} />
    </Card>
  );
}
