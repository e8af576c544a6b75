import { Component, type PropsWithChildren } from 'react';
import { StatusScreen } from './StatusScreen';

export class ErrorBoundary extends Component<
  PropsWithChildren,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <StatusScreen
        title="Something went wrong"
        message="Your place and your journey are saved."
        action={{
          label: 'Return to Home',
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}
