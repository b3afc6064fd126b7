import type { PropsWithChildren, ReactNode } from 'react';
import { Row } from './row';

/** Buttons that share a line by their `flex`. With large text, a button that does not fit moves to the next line. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Row gap={10} align="stretch" isWrapping>
      {children}
    </Row>
  );
}
