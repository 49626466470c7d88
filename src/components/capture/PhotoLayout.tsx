import type { ReactNode } from "react";
import { View } from "react-native";

import { CaptureControls } from "@/components/capture/CaptureControls";

type PhotoLayoutProps = { picture: ReactNode; hint: string; errorMessage: string | null; children: ReactNode };

/** Places the viewfinder, or the photo under review, above its controls. */
export function PhotoLayout({ picture, ...controlProps }: PhotoLayoutProps): ReactNode {
    return (
        <>
            <View className="mx-5 mt-5 flex-1 overflow-hidden rounded-card bg-surface-muted">{picture}</View>
            <CaptureControls {...controlProps} />
        </>
    );
}
