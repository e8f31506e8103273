import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component, type ReactNode} from 'react';

import {Button} from '@shared/components/Button';
import {EmptyListNotice} from '@shared/components/EmptyListNotice';
import {ScrollScreen} from '@shared/components/ScrollScreen';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Recovery remounts the navigator at its first screen. The store, and so the outbox, is kept. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScrollScreen>
        <EmptyListNotice
          icon={TriangleAlert}
          tone="warning"
          title="This screen stopped working"
          message="Your drafts and unsent messages are safe.">
          <Button label="Back to Outgate" onPress={() => this.setState({hasError: false})} />
        </EmptyListNotice>
      </ScrollScreen>
    );
  }
}
