import { useTranslation } from "react-i18next";

import type { Article } from "@/models/article";
import { getDomain } from "@/utils/url/getDomain";

type ArticleOrigin = Pick<Article, "kind" | "sourceUrl" | "audioDurationSeconds">;

/** Returns a function that says where an article came from: its site, or else its kind. */
export function useArticleOrigin(): (article: ArticleOrigin) => string {
    const { t } = useTranslation();

    return ({ kind, sourceUrl, audioDurationSeconds }) => {
        if (sourceUrl !== null) {
            return getDomain(sourceUrl);
        }
        if (audioDurationSeconds !== null) {
            return t("common.audioOrigin", { minutes: Math.max(1, Math.round(audioDurationSeconds / 60)) });
        }
        return t(`common.kinds.${kind}`);
    };
}
