import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  /** Called once per crash. */
  onError: (error: unknown) => void;
  /** `reset` mounts `children` again. */
  renderFallback: (reset: () => void) => ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  /** Wraps the thrown value, which can itself be null. */
  crash: { error: unknown } | null;
}

/** Catches render errors, and the uncaught errors of handlers and timers that would end the app. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { crash: null };
  private readonly defaultHandler = ErrorUtils.getGlobalHandler();
  private reportedCrash: ErrorBoundaryState['crash'] = null;

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { crash: { error } };
  }

  override componentDidMount(): void {
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      if (isFatal) this.setState(({ crash }) => ({ crash: crash ?? { error } }));
      // Given a non-fatal error, React Native's handler logs it and leaves the app running.
      this.defaultHandler(error, false);
    });
    this.reportCrash();
  }

  override componentDidUpdate(): void {
    this.reportCrash();
  }

  override componentWillUnmount(): void {
    ErrorUtils.setGlobalHandler(this.defaultHandler);
  }

  private reportCrash(): void {
    const { crash } = this.state;
    if (!crash || crash === this.reportedCrash) return;
    this.reportedCrash = crash;
    this.props.onError(crash.error);
  }

  override render(): ReactNode {
    const { renderFallback, children } = this.props;
    return this.state.crash ? renderFallback(() => this.setState({ crash: null })) : children;
  }
}
