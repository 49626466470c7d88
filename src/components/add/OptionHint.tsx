import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { InlineError } from "@/components/ui/InlineError";

/** Explains a way of saving, or else why the last attempt failed. */
export function OptionHint({ hint, errorMessage }: { hint: string; errorMessage: string | null }): ReactNode {
    if (errorMessage !== null) {
        return <InlineError message={errorMessage} />;
    }
    return (
        <AppText variant="metadata" color="foreground-muted">
            {hint}
        </AppText>
    );
}
