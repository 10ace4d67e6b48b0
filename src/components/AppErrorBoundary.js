import { ErrorBoundary } from 'react-error-boundary';
import { RecoveryScreen } from './RecoveryScreen';

/** Sits below the store, so that the write queue keeps uploading after a render error. */
export function AppErrorBoundary({ children }) {
  return (
    <ErrorBoundary FallbackComponent={ErrorFallback}>{children}</ErrorBoundary>
  );
}

function ErrorFallback({ resetErrorBoundary }) {
  return (
    <RecoveryScreen
      title="Something went wrong"
      message="Everything you recorded is still saved on this phone."
      onRetry={resetErrorBoundary}
    />
  );
}
