import type { ReactNode } from "react";

import { StackScreen } from "@/components/layout/StackScreen";

/** The frame of the HiddenItems route. */
export function HiddenItemsScreen(): ReactNode {
    return <StackScreen>{null}</StackScreen>;
}
