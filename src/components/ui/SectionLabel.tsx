import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";

/** The small upper-case heading of a section. */
export function SectionLabel({ label, className }: { label: string; className?: string }): ReactNode {
    return (
        <AppText role="heading" variant="sectionLabel" color="foreground-muted" className={className}>
            {label}
        </AppText>
    );
}
