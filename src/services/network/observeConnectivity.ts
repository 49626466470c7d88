import NetInfo from "@react-native-community/netinfo";

import { createObservableValue, type ObservableValue } from "@/utils/async/createObservableValue";

/** Follows whether the device has a network connection, without sending any request. */
export function observeConnectivity(isForeground: ObservableValue<boolean>): ObservableValue<boolean> {
    // This must precede any other use of NetInfo, which by default probes a Google host every 60 seconds.
    NetInfo.configure({ reachabilityShouldRun: () => false });

    // Offline until the first report, so that a launch without a connection does not cost a job an attempt.
    const isOnline = createObservableValue(false);
    NetInfo.addEventListener(({ isConnected }) => isOnline.setValue(isConnected !== false));
    isForeground.subscribe((isInForeground) => {
        // iOS does not report the changes that occurred while the app was suspended.
        if (isInForeground) {
            NetInfo.refresh().catch(console.error);
        }
    });
    return isOnline;
}
