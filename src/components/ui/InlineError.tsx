import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { AppText } from "@/components/ui/AppText";

/** An error beside the control that caused it. It is announced explicitly, because iOS has no live regions. */
export function InlineError({ message }: { message: string }): ReactNode {
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
    }, [message]);

    return (
        <AppText role="alert" variant="metadata" color="danger">
            {message}
        </AppText>
    );
}
