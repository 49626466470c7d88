import type { ReactNode } from "react";

import { StackScreen } from "@/components/layout/StackScreen";

/** The frame of the Camera route. */
export function CameraScreen(): ReactNode {
    return <StackScreen>{null}</StackScreen>;
}
