import type { ReactNode } from "react";

import { Skeleton, SkeletonBar, SkeletonChips } from "@/components/skeletons/Skeleton";
import { Card } from "@/components/ui/Card";

const TEXT_LINE_COUNT = 6;

/** The shape of an article while it loads. */
export function ArticleSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-3 px-5 pt-2">
            <SkeletonBar className="h-7" />
            <SkeletonBar className="h-7 w-1/2" />
            <SkeletonBar className="h-3 w-2/3" />
            <SkeletonChips widthClasses={["w-20", "w-20", "w-16"]} />
            <Card className="mb-4 gap-4 p-4">
                <SkeletonBar className="h-3 w-1/4" />
                <SkeletonBar className="h-4 w-4/5" />
                <SkeletonBar className="h-4" />
                <SkeletonBar className="h-4 w-2/3" />
            </Card>
            {Array.from({ length: TEXT_LINE_COUNT }, (_, index) => (
                <SkeletonBar key={index} className="h-4" />
            ))}
        </Skeleton>
    );
}
