import type { ReactNode } from "react";

import { ArticlePage } from "@/components/article/ArticlePage";
import { StackScreen } from "@/components/layout/StackScreen";
import { ArticleSkeleton } from "@/components/skeletons/ArticleSkeleton";
import { DeletedState } from "@/components/ui/DeletedState";
import { LoadErrorState } from "@/components/ui/LoadErrorState";
import type { RootScreenProps } from "@/models/navigation";
import { useGetArticleDetailQuery } from "@/store/articleApi";

/** An article with its key points and its text, optionally opened at a cited passage. */
export function ArticleScreen({ route }: RootScreenProps<"Article">): ReactNode {
    const { articleId, excerpt } = route.params;
    const { currentData: article, isError, refetch } = useGetArticleDetailQuery(articleId);

    if (article) {
        return <ArticlePage key={`${articleId}/${excerpt}`} article={article} excerpt={excerpt} />;
    }
    if (isError) {
        return (
            <StackScreen>
                <LoadErrorState onRetry={refetch} />
            </StackScreen>
        );
    }
    return <StackScreen>{article === null ? <DeletedState namespace="article" /> : <ArticleSkeleton />}</StackScreen>;
}
