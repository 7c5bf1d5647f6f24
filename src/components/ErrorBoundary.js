import { Component } from 'react';
import { useT } from './intl';
import { Screen } from './Screen';
import { EmptyState } from './States';

/** @param {{ onBack: () => void }} props */
function Failure({ onBack }) {
  const t = useT();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('common.errorTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.backToStart'), variant: 'primary', onPress: onBack }}
      />
    </Screen>
  );
}

/**
 * Replaces a screen that failed to draw with a way back. `onReset` must lead somewhere other than that screen.
 * @extends {Component<import('react').PropsWithChildren<{ onError(error: Error): void, onReset?(): void }>>}
 */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  /** @param {Error} error */
  componentDidCatch(error) {
    this.props.onError(error);
  }

  reset = () => {
    this.props.onReset?.();
    this.setState({ failed: false });
  };

  render() {
    return this.state.failed ? <Failure onBack={this.reset} /> : this.props.children;
  }
}
