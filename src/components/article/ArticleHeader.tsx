import type { ReactNode } from "react";
import { View } from "react-native";

import { ArticleByline } from "@/components/article/ArticleByline";
import { ArticleConcepts } from "@/components/article/ArticleConcepts";
import { ArticleKeyPoints } from "@/components/article/ArticleKeyPoints";
import { ArticleStatusNotice } from "@/components/article/ArticleStatusNotice";
import { CorrectionList } from "@/components/article/CorrectionList";
import type { ArticlePartProps } from "@/components/article/useArticleActions";
import { ArticleAttachment } from "@/components/capture/ArticleAttachment";
import { ArticleTagEditor } from "@/components/tag/ArticleTagEditor";
import { AppText } from "@/components/ui/AppText";
import { WaveLines } from "@/components/ui/WaveLines";

/** Everything on the article screen above the text. */
export function ArticleHeader({ article, actions }: ArticlePartProps): ReactNode {
    return (
        <View className="gap-4 px-5 pb-3 pt-2">
            <View>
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
            <CorrectionList corrections={article.corrections} />
            <ArticleConcepts articleId={article.id} />
            {article.originalText !== "" && (
                <View className="items-center">
                    <WaveLines width={68} lineCount={1} />
                </View>
            )}
        </View>
    );
}
