import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorScreen } from './error-screen';

function CrashScreen({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorScreen
      title={t('errors.crashTitle')}
      message={t('errors.crashMessage')}
      actionLabel={t('errors.crashAction')}
      onAction={onReset}
    />
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Catches a render error and offers to mount `children` again from their initial state. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onReset={() => this.setState({ hasError: false })} />;
  }
}
