import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import AppText from './AppText';
import Card from './Card';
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
      {label !== undefined && (
        <AppText variant="label" role="heading">
          {label}
        </AppText>
      )}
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
