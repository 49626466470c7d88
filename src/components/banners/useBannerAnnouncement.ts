import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { useRuntime } from "@/context/RuntimeContext";
import type { AppRuntime } from "@/domain/appRuntime";

export type BannerName = "availability" | "language";

// Three tabs render the same banners, so the last announcements belong to the running app and not to a component.
const announcementsByRuntime = new WeakMap<AppRuntime, Partial<Record<BannerName, string | null>>>();

/** Announces a banner's text to the screen reader once across all tabs. Pass null while the banner is absent. */
export function useBannerAnnouncement(bannerName: BannerName, text: { title: string; message: string } | null): void {
    const runtime = useRuntime();
    const isFocused = useIsFocused();
    const announcement = text && `${text.title}\n${text.message}`;

    useEffect(() => {
        const lastAnnouncements = announcementsByRuntime.get(runtime);
        if (announcement === lastAnnouncements?.[bannerName] || (announcement !== null && !isFocused)) {
            return;
        }
        announcementsByRuntime.set(runtime, { ...lastAnnouncements, [bannerName]: announcement });
        if (announcement !== null) {
            announceWithoutInterrupting(announcement);
        }
    }, [runtime, bannerName, announcement, isFocused]);
}

function announceWithoutInterrupting(announcement: string): void {
    // Only VoiceOver drops the current speech for a new announcement, and only iOS has the queue option.
    if (Platform.OS === "ios") {
        AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { queue: true });
    } else {
        AccessibilityInfo.announceForAccessibility(announcement);
    }
}
