import { Component, type PropsWithChildren } from 'react';
import { CrashScreen } from './CrashScreen';

interface State {
  /** Wrapped, since anything can be thrown, null included. */
  caught?: { error: unknown };
}

/** Sits inside the services, so that the database and the store connection outlive a failed screen. */
export class ErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = {};

  static getDerivedStateFromError(error: unknown): State {
    return { caught: { error } };
  }

  render() {
    const { caught } = this.state;
    if (!caught) return this.props.children;
    return <CrashScreen error={caught.error} onRestart={() => this.setState({ caught: undefined })} />;
  }
}
