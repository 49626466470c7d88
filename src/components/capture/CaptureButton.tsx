import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useSingleFlight } from "@/hooks/useSingleFlight";

type CaptureButtonProps = {
    label: string;
    icon: IconName;
    /** While a returned promise is pending, the button is disabled. */
    onPress: () => unknown;
    isDisabled?: boolean;
};

/** The large round button of the camera and the recorder. */
export function CaptureButton({ label, icon, onPress, isDisabled = false }: CaptureButtonProps): ReactNode {
    const { runAction, isPending } = useSingleFlight(onPress);
    return (
        <Touchable
            aria-label={label}
            aria-busy={isPending}
            disabled={isDisabled || isPending}
            onPress={runAction}
            className="h-20 w-20 rounded-full border-2 border-primary p-1"
        >
            <View className="flex-1 items-center justify-center rounded-full bg-primary">
                <Icon name={icon} size={30} color="on-primary" />
            </View>
        </Touchable>
    );
}
