import { useEffect } from "react";

import { useRuntime } from "@/context/RuntimeContext";
import { useLiveValue } from "@/hooks/useLiveValue";
import { useListTagsQuery } from "@/store/tagApi";

/** A less used tag can still be typed in the extension. */
const MAX_EXPORTED_TAG_COUNT = 300;

/** Exports the visible tags, the interface language and the appearance whenever one of them changes. */
export function useExtensionPreferencesExport(): void {
    const { shareInbox } = useRuntime().services;
    const interfaceLang = useLiveValue(({ settings }) => settings.interfaceLang);
    const appearance = useLiveValue(({ settings }) => settings.appearance);
    const { data: tags } = useListTagsQuery({ limit: MAX_EXPORTED_TAG_COUNT });

    useEffect(() => {
        if (tags) {
            const tagNames = tags.map((tag) => tag.name);
            shareInbox.writeExtensionPreferences({ interfaceLang, appearance, tagNames }).catch(console.error);
        }
    }, [shareInbox, interfaceLang, appearance, tags]);
}
