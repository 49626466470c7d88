import { useState, type ReactNode } from "react";

import { ArticleHeader } from "@/components/article/ArticleHeader";
import { ArticleSheets } from "@/components/article/ArticleSheets";
import { useArticleActions } from "@/components/article/useArticleActions";
import { StackScreen } from "@/components/layout/StackScreen";
import { ArticleReader } from "@/components/reader/ArticleReader";
import type { ArticleDetail } from "@/domain/library/findArticleDetail";

/** Scroll offset at which the headline has moved under the bar. */
const BAR_TITLE_OFFSET = 56;

/** A loaded article: its header above the reader, and the sheets of its actions. */
export function ArticlePage({ article, excerpt }: { article: ArticleDetail; excerpt?: string }): ReactNode {
    const [showsBarTitle, setShowsBarTitle] = useState(false);
    const actions = useArticleActions(article.id);

    return (
        <StackScreen
            title={showsBarTitle ? article.title : undefined}
            titleLang={article.outputLang ?? article.originalLang}
            onOpenMenu={actions.menuSheet.openSheet}
        >
            <ArticleReader
                article={article}
                excerpt={excerpt}
                header={<ArticleHeader article={article} actions={actions} />}
                onScrollOffsetChange={(offset) => setShowsBarTitle(offset > BAR_TITLE_OFFSET)}
            />
            <ArticleSheets article={article} actions={actions} />
        </StackScreen>
    );
}
