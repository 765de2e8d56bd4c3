import { Component } from 'react';

import { redactError } from './redactError';

/**
 * React Native turns an uncaught render error into a native crash that carries the message, without
 * calling the global handler. In a release, this boundary rethrows such an error redacted.
 */
export default class RedactionBoundary extends Component {
  state = { hasError: false, error: null };

  static getDerivedStateFromError(error) {
    return { hasError: true, error: __DEV__ ? error : redactError(error) };
  }

  render() {
    if (this.state.hasError) {
      throw this.state.error;
    }
    return this.props.children;
  }
}
