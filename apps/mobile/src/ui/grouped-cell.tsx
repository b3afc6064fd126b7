import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './card';
import { Divider } from './divider';

interface GroupedCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a `ListCard`. */
export function GroupedCell({ isFirst, isLast, children }: GroupedCellProps): ReactNode {
  return (
    <Card gap={0} style={[styles.cell, !isFirst && styles.joinedTop, !isLast && styles.joinedBottom]}>
      {children}
      {!isLast && <Divider />}
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { paddingVertical: 0 },
  joinedTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  // The list rounds each cell's position, so a cell overlaps the next one's padding to leave no gap.
  joinedBottom: {
    marginBottom: -2,
    paddingBottom: 2,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
