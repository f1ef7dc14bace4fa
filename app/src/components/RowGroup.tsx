import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import Card from './Card';
import GroupLabel from './GroupLabel';
import Rule from './Rule';
import Stack from './Stack';

interface Props {
  label?: string;
  children: ReactNode;
}

/** A card of rows with a rule between each two, under an optional label. */
export default function RowGroup({ label, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Stack gap="sm">
      {label !== undefined && <GroupLabel>{label}</GroupLabel>}
      <Card flush>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Rule />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}
