import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ArticleByline } from "@/components/article/ArticleByline";
import { ArticleKeyPoints } from "@/components/article/ArticleKeyPoints";
import { ArticleStatusNotice } from "@/components/article/ArticleStatusNotice";
import { CorrectionList } from "@/components/article/CorrectionList";
import type { ArticlePartProps } from "@/components/article/useArticleActions";
import { ArticleAttachment } from "@/components/capture/ArticleAttachment";
import { ConceptChips } from "@/components/concept/ConceptChips";
import { ArticleTagEditor } from "@/components/tag/ArticleTagEditor";
import { AppText } from "@/components/ui/AppText";
import { WaveLines } from "@/components/ui/WaveLines";
import { useListArticleConceptsQuery } from "@/store/articleApi";

/** Everything on the article screen above the text. */
export function ArticleHeader({ article, actions }: ArticlePartProps): ReactNode {
    const { t } = useTranslation();
    const { data: concepts = [] } = useListArticleConceptsQuery(article.id);
    return (
        <View className="gap-5 px-5 pb-3 pt-2">
            <View className="-mb-2">
                <AppText
                    selectable
                    role="heading"
                    variant="pageTitle"
                    lang={article.outputLang ?? article.originalLang}
                >
                    {article.title}
                </AppText>
                <ArticleByline article={article} />
                <ArticleTagEditor articleId={article.id} />
            </View>
            <ArticleStatusNotice article={article} actions={actions} />
            <ArticleAttachment article={article} />
            <ArticleKeyPoints article={article} actions={actions} />
            <CorrectionList corrections={article.corrections} hasPendingWork={article.hasPendingWork} />
            <ConceptChips label={t("article.concepts")} concepts={concepts} icon="book-outline" />
            {article.originalText !== "" && (
                <View className="items-center">
                    <WaveLines width={68} lineCount={1} />
                </View>
            )}
        </View>
    );
}
