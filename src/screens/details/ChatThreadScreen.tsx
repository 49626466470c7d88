import type { ReactNode } from "react";

import { StackScreen } from "@/components/layout/StackScreen";

/** The frame of the ChatThread route. */
export function ChatThreadScreen(): ReactNode {
    return <StackScreen>{null}</StackScreen>;
}
