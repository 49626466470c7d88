import { Component, type ReactNode } from "react";

import { RecoveryView } from "@/components/recovery/RecoveryView";

type ErrorBoundaryState = { hasError: boolean };

/** Shows the recovery view when rendering throws. Retry mounts the children again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
    override state: ErrorBoundaryState = { hasError: false };

    static getDerivedStateFromError(): ErrorBoundaryState {
        return { hasError: true };
    }

    override render(): ReactNode {
        if (this.state.hasError) {
            return <RecoveryView cause="crash" onRetry={() => this.setState({ hasError: false })} />;
        }
        return this.props.children;
    }
}
