import type { ReactNode } from "react";

import { Skeleton, SkeletonBar } from "@/components/skeletons/Skeleton";

const TEXT_LINE_COUNT = 6;

/** The shape of an article while it loads. */
export function ArticleSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-3 px-5 pt-2">
            <SkeletonBar className="h-7" />
            <SkeletonBar className="h-7 w-1/2" />
            <SkeletonBar className="h-3 w-2/3" />
            <SkeletonBar className="my-4 h-48" />
            {Array.from({ length: TEXT_LINE_COUNT }, (_, index) => (
                <SkeletonBar key={index} className="h-4" />
            ))}
        </Skeleton>
    );
}
