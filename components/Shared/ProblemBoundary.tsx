import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { QueryErrorResetBoundary } from '@tanstack/react-query';
import { messageOf } from '@/lib/domain/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function Problem({ error, resetErrorBoundary, onBack }: FallbackProps & { onBack?: () => void }) {
  return (
    <EmptyState
      icon="warning-outline"
      title="This screen could not be shown"
      message={`Your trips are unchanged. ${messageOf(error)}`}
    >
      <Button label="Try again" onPress={resetErrorBoundary} />
      {onBack && <Button kind="quiet" label="Go back" onPress={onBack} />}
    </EmptyState>
  );
}

/** Keeps a broken screen, or a read that failed, from taking the app down. */
export function ProblemBoundary({ children, onBack }: { children: ReactNode; onBack?: () => void }) {
  return (
    <QueryErrorResetBoundary>
      {({ reset }) => (
        <ErrorBoundary onReset={reset} fallbackRender={(props) => <Problem {...props} onBack={onBack} />}>
          {children}
        </ErrorBoundary>
      )}
    </QueryErrorResetBoundary>
  );
}
