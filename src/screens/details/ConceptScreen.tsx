import type { ReactNode } from "react";

import { StackScreen } from "@/components/layout/StackScreen";

/** The frame of the Concept route. */
export function ConceptScreen(): ReactNode {
    return <StackScreen>{null}</StackScreen>;
}
