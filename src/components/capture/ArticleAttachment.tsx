import { skipToken } from "@reduxjs/toolkit/query/react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AudioAttachment } from "@/components/capture/AudioAttachment";
import { PdfAttachment } from "@/components/capture/PdfAttachment";
import { PhotoAttachment } from "@/components/capture/PhotoAttachment";
import { Notice } from "@/components/ui/Notice";
import type { Article } from "@/models/article";
import { useFindFileUriQuery } from "@/store/saveApi";

/** The original photo, recording or PDF of an article. A link that returned a PDF has a file too. */
export function ArticleAttachment({
    article,
}: {
    article: Pick<Article, "kind" | "fileRef" | "audioDurationSeconds">;
}): ReactNode {
    const { t } = useTranslation();
    const { currentData: uri, isError, refetch } = useFindFileUriQuery(article.fileRef ?? skipToken);

    if (isError) {
        const actions = [{ label: t("common.retry"), onPress: refetch }];
        return (
            <Notice
                tone="danger"
                icon="alert-circle-outline"
                message={t("add.attachment.unreadable")}
                actions={actions}
            />
        );
    }
    if (uri === undefined) {
        return null;
    }
    if (uri === null) {
        return <Notice tone="primary" icon="phone-portrait-outline" message={t("add.attachment.onAnotherDevice")} />;
    }
    switch (article.kind) {
        case "photo":
            return <PhotoAttachment uri={uri} />;
        case "audio":
            return <AudioAttachment uri={uri} savedDurationSeconds={article.audioDurationSeconds ?? 0} />;
        default:
            return <PdfAttachment uri={uri} />;
    }
}
