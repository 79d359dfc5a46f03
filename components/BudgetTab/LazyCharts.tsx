import { lazy, Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useStyles } from './style';

export const Donut = lazy(async () => ({ default: (await import('./charts')).Donut }));

export const Bars = lazy(async () => ({ default: (await import('./charts')).Bars }));

/** Lies behind its parent's content. The same figures are there as text, for screen readers or should it not load. */
export function Drawing({ children }: { children: ReactNode }) {
  return (
    <View style={useStyles().drawing} aria-hidden>
      <ErrorBoundary fallback={null}>
        <Suspense>{children}</Suspense>
      </ErrorBoundary>
    </View>
  );
}
