import type { ReactNode } from "react";

import { Skeleton, SkeletonBar } from "@/components/skeletons/Skeleton";

/** The shape of the queue's counts and its current item. */
export function QueueSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-6 p-5">
            <SkeletonBar className="h-20" />
            <SkeletonBar className="h-28" />
        </Skeleton>
    );
}
