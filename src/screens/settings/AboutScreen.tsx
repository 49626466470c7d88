import type { ReactNode } from "react";

import { StackScreen } from "@/components/layout/StackScreen";

/** The frame of the About route. */
export function AboutScreen(): ReactNode {
    return <StackScreen>{null}</StackScreen>;
}
