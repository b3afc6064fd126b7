import type { PropsWithChildren, ReactNode } from 'react';

export function ReplyUploadsProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
