import { Component } from 'react';
import { stopAll } from '../../store/performanceStore.js';
import CrashNotice from './CrashNotice.js';

/** The error boundary, which React only offers as a class. The patch lives on in its store. */
export default class CrashGuard extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch() {
    // With the panel gone, nothing else could end a latched note.
    stopAll();
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <CrashNotice error={error} onRetry={() => this.setState({ error: null })} />;
  }
}
