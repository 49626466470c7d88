import { AppState } from "react-native";

import { createObservableValue, type ObservableValue } from "@/utils/async/createObservableValue";

/** Follows whether the app is on screen. "inactive", as under a permission prompt, still counts as the foreground. */
export function observeForeground(): ObservableValue<boolean> {
    const isForeground = createObservableValue(AppState.currentState !== "background");
    AppState.addEventListener("change", (state) => isForeground.setValue(state !== "background"));
    return isForeground;
}
