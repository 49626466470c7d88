import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "@/components/sheets/ConfirmationSheet";
import { Notice } from "@/components/ui/Notice";
import { useToast } from "@/components/ui/useToast";
import type { SheetProps } from "@/hooks/useSheet";
import type { Article } from "@/models/article";
import { useCountConceptsRemovedWithArticleQuery, useDeleteArticleMutation } from "@/store/articleApi";

type DeleteArticleSheetProps = SheetProps & { article: Pick<Article, "id" | "title">; onDeleted?: () => void };

/** Confirms the deletion of an article, and names the concepts that go with it. */
export function DeleteArticleSheet({ article, onDeleted, ...sheetProps }: DeleteArticleSheetProps): ReactNode {
    const { t } = useTranslation();
    const { reportResult } = useToast();
    const [deleteArticle] = useDeleteArticleMutation();

    async function confirmDeletion(): Promise<void> {
        if (await reportResult(deleteArticle(article.id), t("article.delete.done"))) {
            onDeleted?.();
        }
    }

    return (
        <ConfirmationSheet
            {...sheetProps}
            isDestructive
            title={t("article.delete.title")}
            message={t("article.delete.message", { title: article.title })}
            confirmLabel={t("article.delete.confirm")}
            onConfirm={confirmDeletion}
        >
            <RemovedConceptsNotice articleId={article.id} />
        </ConfirmationSheet>
    );
}

function RemovedConceptsNotice({ articleId }: { articleId: string }): ReactNode {
    const { t } = useTranslation();
    const { currentData: count } = useCountConceptsRemovedWithArticleQuery(articleId);

    if (!count) {
        return null;
    }
    return (
        <Notice
            tone="danger"
            icon="book-outline"
            title={t("article.delete.removedConcepts", { count })}
            message={t("article.delete.onlySource", { count })}
        />
    );
}
