import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import type { RootStackParamList } from "@/models/navigation";

type AppNavigation = {
    /** Pushes a screen. A second tap during the transition is ignored, because the caller's screen has lost focus. */
    openScreen: NativeStackNavigationProp<RootStackParamList>["push"];
    goBack: () => void;
};

/** Returns the navigation actions of the enclosing screen. */
export function useAppNavigation(): AppNavigation {
    const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
    return {
        openScreen(...screenArguments) {
            if (navigation.isFocused()) {
                navigation.push(...screenArguments);
            }
        },
        goBack() {
            if (navigation.isFocused()) {
                navigation.goBack();
            }
        },
    };
}
