import type { ReactNode } from "react";

import { StackScreen } from "@/components/layout/StackScreen";

/** The frame of the Article route. */
export function ArticleScreen(): ReactNode {
    return <StackScreen>{null}</StackScreen>;
}
