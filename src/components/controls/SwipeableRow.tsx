import { useEffect, useRef, type ReactNode } from "react";
import { View, type PressableProps } from "react-native";
import ReanimatedSwipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { TONE_BACKGROUND_CLASSES, type Tone } from "@/styles/tones";

/** Leaves the left edge of the screen to the system's back gesture. */
const SWIPE_HIT_SLOP = { left: -44 };

type SwipeableRowProps = PressableProps & {
    /** Identifies the displayed item. A recycled row closes when it changes. */
    itemId: string;
    action: { label: string; icon: IconName; tone: Tone; onPress: () => void };
};

/** A tappable list row with one trailing swipe action, which screen readers get as a custom action. */
export function SwipeableRow({ itemId, action, ...props }: SwipeableRowProps): ReactNode {
    const swipeableRef = useRef<SwipeableMethods>(null);

    useEffect(() => {
        swipeableRef.current?.reset();
    }, [itemId]);

    function runAction(): void {
        swipeableRef.current?.close();
        action.onPress();
    }

    function renderAction(): ReactNode {
        return (
            <View aria-hidden className="py-1.5 pr-5">
                <Touchable
                    tabIndex={-1}
                    onPress={runAction}
                    className={`min-w-20 grow items-center justify-center gap-1 rounded-card px-3 ${TONE_BACKGROUND_CLASSES[action.tone]}`}
                >
                    <Icon name={action.icon} color={action.tone} />
                    <AppText variant="metadataStrong" color={action.tone}>
                        {action.label}
                    </AppText>
                </Touchable>
            </View>
        );
    }

    return (
        <ReanimatedSwipeable
            ref={swipeableRef}
            hitSlop={SWIPE_HIT_SLOP}
            overshootRight={false}
            renderRightActions={renderAction}
        >
            <View className="bg-background">
                <Touchable
                    accessibilityActions={[{ name: action.label, label: action.label }]}
                    onAccessibilityAction={runAction}
                    {...props}
                />
            </View>
        </ReanimatedSwipeable>
    );
}
