import type { ReactNode } from "react";

import { StackScreen } from "@/components/layout/StackScreen";

/** The frame of the ProcessingQueue route. */
export function ProcessingQueueScreen(): ReactNode {
    return <StackScreen>{null}</StackScreen>;
}
