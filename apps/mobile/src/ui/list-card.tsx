import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { Card } from './card';
import { Divider } from './divider';

/** A card of rows, with a divider between consecutive children. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card gap={0} style={{ paddingVertical: 2 }}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
