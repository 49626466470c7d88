import type { ReactNode } from "react";

import { StackScreen } from "@/components/layout/StackScreen";

/** The frame of the Recorder route. */
export function RecorderScreen(): ReactNode {
    return <StackScreen>{null}</StackScreen>;
}
