import type { ReactNode } from 'react';

export function RecoveryBoundary({ children }: { children: ReactNode }) {
  return children;
}
