import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Collapsible } from "@/components/banners/Collapsible";
import { CompactBanner } from "@/components/banners/CompactBanner";
import { useBannerAnnouncement, type BannerName } from "@/components/banners/useBannerAnnouncement";
import type { IconName } from "@/components/ui/Icon";
import { Notice, type NoticeAction } from "@/components/ui/Notice";

/** Below this window height, two full banners would leave no room for the list. */
const MIN_REGULAR_WINDOW_HEIGHT = 740;

export type BannerContent = { title: string; message: string; action: NoticeAction; dismissAction?: NoticeAction };

type BannerProps = {
    name: BannerName;
    icon: IconName;
    /** Null while there is nothing to report. */
    content: BannerContent | null;
    /** Omits the message in a short window, for a banner whose action shows the message too. */
    isMessageOptional?: boolean;
};

/** One status banner: it animates in and out, is announced once, and is compact in a short window. */
export function Banner({ name, icon, content, isMessageOptional = false }: BannerProps): ReactNode {
    const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
    useBannerAnnouncement(name, content);

    return (
        <Collapsible>
            {content && (
                <View className={`px-5 ${isCompact ? "pb-2" : "pb-3"}`}>
                    {isCompact ? (
                        <CompactBanner
                            {...content}
                            icon={icon}
                            message={isMessageOptional ? undefined : content.message}
                        />
                    ) : (
                        <Notice
                            tone="warning"
                            icon={icon}
                            title={content.title}
                            message={content.message}
                            actions={[content.action]}
                            onDismiss={content.dismissAction?.onPress}
                            dismissLabel={content.dismissAction?.label}
                        />
                    )}
                </View>
            )}
        </Collapsible>
    );
}
