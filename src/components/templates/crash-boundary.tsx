import { Component, type ReactNode } from 'react';

import { Failed } from './loaded';
import { Ground } from './page';

/** Keeps a screen that fails to render, or whose code cannot be fetched, from taking the app with it. */
export class CrashBoundary extends Component<{ children: ReactNode }, { error: unknown }> {
  override state = { error: null };

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  override render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <Ground>
        <Failed error={error} retry={() => this.setState({ error: null })} />
      </Ground>
    );
  }
}
