import type { ReactNode } from 'react';

export function RenderErrorBoundary({ children }: { children: ReactNode }) {
  return children;
}
