import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DeleteArticleSheet } from "@/components/article/DeleteArticleSheet";
import type { ArticlePartProps } from "@/components/article/useArticleActions";
import { MenuSheet, type MenuItem } from "@/components/sheets/MenuSheet";
import { TextInputSheet } from "@/components/sheets/TextInputSheet";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { LIMITS } from "@/models/limits";
import { useAddCorrectionMutation, useRenameArticleMutation, useReplaceArticleTextMutation } from "@/store/articleApi";

/** The article's menu, and the sheets for correcting, renaming, replacing the text and deleting. */
export function ArticleSheets({ article, actions }: ArticlePartProps): ReactNode {
    const { t } = useTranslation();
    const { goBack } = useAppNavigation();
    const [addCorrection] = useAddCorrectionMutation();
    const [renameArticle] = useRenameArticleMutation();
    const [replaceArticleText] = useReplaceArticleTextMutation();
    const { menuSheet, correctSheet, renameSheet, replaceTextSheet, deleteSheet } = actions;
    const articleId = article.id;
    const textAction = article.originalText === "" ? "pasteText" : "replaceText";

    const menuItems: MenuItem[] = [
        { label: t("article.correct.action"), icon: "create-outline", onPress: correctSheet.openSheet },
        { label: t("article.reprocess.action"), icon: "refresh-outline", onPress: actions.reprocessArticle },
        { label: t("common.rename"), icon: "text-outline", onPress: renameSheet.openSheet },
        { label: t(`article.${textAction}.action`), icon: "clipboard-outline", onPress: replaceTextSheet.openSheet },
        { label: t("common.delete"), icon: "trash-outline", isDestructive: true, onPress: deleteSheet.openSheet },
    ];

    return (
        <>
            <MenuSheet {...menuSheet.sheetProps} title={article.title} items={menuItems} />
            <TextInputSheet
                {...correctSheet.sheetProps}
                isMultiline
                title={t("article.correct.title")}
                message={t("article.correct.message")}
                fieldLabel={t("article.correct.fieldLabel")}
                placeholder={t("article.correct.placeholder")}
                characterLimit={LIMITS.correctionCharacters}
                onSubmit={(text) => addCorrection({ articleId, text })}
            />
            <TextInputSheet
                {...renameSheet.sheetProps}
                title={t("article.rename.title")}
                fieldLabel={t("article.rename.fieldLabel")}
                initialText={article.title}
                characterLimit={LIMITS.titleCharacters}
                onSubmit={(text) => renameArticle({ articleId, text })}
            />
            <TextInputSheet
                {...replaceTextSheet.sheetProps}
                isMultiline
                title={t(`article.${textAction}.title`)}
                message={t(`article.${textAction}.message`)}
                fieldLabel={t("article.textFieldLabel")}
                characterLimit={LIMITS.textCharacters}
                onSubmit={(text) => replaceArticleText({ articleId, text })}
            />
            <DeleteArticleSheet {...deleteSheet.sheetProps} article={article} onDeleted={goBack} />
        </>
    );
}
