import type { ReactNode } from "react";

import { StackScreen } from "@/components/layout/StackScreen";

/** The frame of the ImportExport route. */
export function ImportExportScreen(): ReactNode {
    return <StackScreen>{null}</StackScreen>;
}
