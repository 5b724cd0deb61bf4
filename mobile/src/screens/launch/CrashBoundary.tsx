import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { LaunchLayout } from './LaunchLayout';

interface CrashBoundaryState {
  hasCrashed: boolean;
}

export class CrashBoundary extends Component<PropsWithChildren, CrashBoundaryState> {
  state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <LaunchLayout>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title="Something went wrong"
          message="Everything you saved is safe. Restart Stayline to continue."
          action={{ label: 'Restart', onPress: () => this.setState({ hasCrashed: false }) }}
        />
      </LaunchLayout>
    );
  }
}
