import type { ReactNode } from "react";

import { StackScreen } from "@/components/layout/StackScreen";

/** The frame of the Licenses route. */
export function LicensesScreen(): ReactNode {
    return <StackScreen>{null}</StackScreen>;
}
