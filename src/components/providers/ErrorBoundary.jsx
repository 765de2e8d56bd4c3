import { Component } from 'react';

import FailureScreen from '../layout/FailureScreen';

const MESSAGES = {
  default: 'Wattmile hit a problem. Your saved trips and charges are safe on this phone.',
};

export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.error) {
      return this.props.children;
    }
    return (
      <FailureScreen
        title="Something went wrong"
        error={this.state.error}
        messages={MESSAGES}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
