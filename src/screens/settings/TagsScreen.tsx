import type { ReactNode } from "react";

import { StackScreen } from "@/components/layout/StackScreen";

/** The frame of the Tags route. */
export function TagsScreen(): ReactNode {
    return <StackScreen>{null}</StackScreen>;
}
