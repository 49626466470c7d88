import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import type { Article, ArticleKind } from "@/models/article";
import { getDomain } from "@/utils/url/getDomain";

const KIND_ICONS: Record<ArticleKind, IconName> = {
    url: "link-outline",
    text: "text-outline",
    pdf: "document-text-outline",
    photo: "camera-outline",
    audio: "mic-outline",
    share: "share-outline",
};

/** The initial of an article's site, or the icon of its kind. A favicon would need a network request. */
export function ArticleTile({ kind, sourceUrl }: Pick<Article, "kind" | "sourceUrl">): ReactNode {
    return (
        <View aria-hidden className="mt-0.5 h-10 w-10 items-center justify-center rounded-[10px] bg-surface-muted">
            {sourceUrl === null ? (
                <Icon name={KIND_ICONS[kind]} size={19} />
            ) : (
                <AppText variant="rowTitle" color="foreground-secondary" allowFontScaling={false} className="pt-1">
                    {getDomain(sourceUrl).charAt(0).toUpperCase()}
                </AppText>
            )}
        </View>
    );
}
