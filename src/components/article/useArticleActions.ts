import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/useToast";
import type { ArticleDetail } from "@/domain/library/findArticleDetail";
import { useSheet, type SheetController } from "@/hooks/useSheet";
import { useReprocessArticleMutation } from "@/store/articleApi";

type SheetName = "menuSheet" | "correctSheet" | "renameSheet" | "replaceTextSheet" | "deleteSheet";

type ArticleActions = Record<SheetName, SheetController<void>> & { reprocessArticle: () => Promise<void> };

/** The props of each part of the article screen that offers an action. */
export type ArticlePartProps = { article: ArticleDetail; actions: ArticleActions };

/** Holds the actions of the article screen, which both its menu and its header offer. */
export function useArticleActions(articleId: string): ArticleActions {
    const { t } = useTranslation();
    const { reportResult } = useToast();
    const [requestReprocessing] = useReprocessArticleMutation();

    return {
        menuSheet: useSheet(),
        correctSheet: useSheet(),
        renameSheet: useSheet(),
        replaceTextSheet: useSheet(),
        deleteSheet: useSheet(),
        async reprocessArticle() {
            await reportResult(requestReprocessing(articleId), t("article.reprocess.started"));
        },
    };
}
