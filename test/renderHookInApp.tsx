import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { RuntimeProvider } from '../src/hooks/RuntimeProvider';
import type { TestApp } from './startTestApp';

export function renderHookInApp<Result>(app: TestApp, useHook: () => Result) {
  const { runtime } = app;
  return renderHook(useHook, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>
    ),
  });
}
