import type { ReactNode } from "react";

import { StackScreen } from "@/components/layout/StackScreen";

/** The frame of the ShareGuide route. */
export function ShareGuideScreen(): ReactNode {
    return <StackScreen>{null}</StackScreen>;
}
