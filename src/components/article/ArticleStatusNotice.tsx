import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ArticlePartProps } from "@/components/article/useArticleActions";
import { Notice } from "@/components/ui/Notice";
import { getDisplayStatus } from "@/domain/library/getDisplayStatus";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useFormatters } from "@/hooks/useFormatters";
import { useLiveValue } from "@/hooks/useLiveValue";
import { HALTED_APPEARANCES } from "@/styles/haltedAppearances";

/** Says why an article is not organized yet, and what the reader can do about it. */
export function ArticleStatusNotice({ article, actions }: ArticlePartProps): ReactNode {
    const { t } = useTranslation();
    const status = useLiveValue(({ isOnline }) => getDisplayStatus(article, isOnline));
    const isProcessedHere = useLiveValue(({ settings }) => settings.deviceId === article.processingDeviceId);
    const isAISupported = useLiveValue(({ aiAvailability }) => aiAvailability !== "deviceUnsupported");
    const title = t(`library.status.${status}`);

    if (status === "done") {
        return null;
    }
    if (status === "failed" || status === "retrying") {
        return <FailureNotice article={article} actions={actions} title={title} />;
    }
    if (!isProcessedHere) {
        const takeOverAction = { label: t("article.notice.organizeHere"), onPress: actions.reprocessArticle };
        return (
            <Notice
                tone="primary"
                icon="phone-portrait-outline"
                message={t("article.notice.otherDevice")}
                actions={[takeOverAction]}
            />
        );
    }
    if (status === "offline") {
        return <Notice {...HALTED_APPEARANCES.offline} title={title} message={t("article.notice.offline")} />;
    }
    if (status === "paused") {
        const message = t(isAISupported ? "article.notice.paused" : "article.notice.unsupported");
        return <Notice {...HALTED_APPEARANCES.paused} title={title} message={message} />;
    }
    const hasResults = article.summaryPoints.length > 0;
    return (
        <Notice
            tone="primary"
            icon="sparkles-outline"
            title={title}
            message={t(hasResults ? "article.notice.updating" : "article.notice.working")}
        />
    );
}

function FailureNotice({ article, actions, title }: ArticlePartProps & { title: string }): ReactNode {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const { formatLanguageName } = useFormatters();
    const generationLang = useLiveValue(({ settings }) => settings.generationLang);
    const retryAction = { label: t("common.retry"), onPress: actions.reprocessArticle };
    const pasteAction = { label: t("article.pasteText.action"), onPress: actions.replaceTextSheet.openSheet };

    return (
        <Notice
            {...HALTED_APPEARANCES[article.status === "failed" ? "failed" : "retrying"]}
            title={title}
            message={getErrorMessage({
                code: article.retryErrorCode ?? article.errorCode ?? undefined,
                details: { language: formatLanguageName(article.originalLang ?? generationLang) },
            })}
            actions={article.originalText === "" ? [pasteAction, retryAction] : [retryAction]}
        />
    );
}
