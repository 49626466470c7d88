import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useRuntime } from "@/context/RuntimeContext";
import { useLiveValue } from "@/hooks/useLiveValue";
import { useListDownloadableSourceLanguagesQuery } from "@/store/settingsApi";

/** Returns the article languages that lack a translation download. It rereads them on focus and on foreground. */
export function useDownloadableSourceLanguages(): string[] {
    const { isForeground } = useRuntime().services;
    const isFocused = useIsFocused();
    const canTranslate = useLiveValue(({ aiAvailability }) => aiAvailability === "available");
    const { data: sourceLangs = [], refetch } = useListDownloadableSourceLanguagesQuery();

    useEffect(() => {
        function refetchIfVisible(): void {
            if (isFocused && isForeground.getValue()) {
                refetch();
            }
        }
        refetchIfVisible();
        return isForeground.subscribe(refetchIfVisible);
    }, [isFocused, isForeground, refetch]);

    return canTranslate ? sourceLangs : [];
}
