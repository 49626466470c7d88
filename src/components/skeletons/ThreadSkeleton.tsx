import type { ReactNode } from "react";

import { Skeleton, SkeletonBar } from "@/components/skeletons/Skeleton";
import { Card } from "@/components/ui/Card";

/** The shape of a question and its answer. */
export function ThreadSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-3.5 p-5">
            <SkeletonBar className="h-11 w-3/5 self-end" />
            <Card className="mr-3.5 gap-3 p-4">
                <SkeletonBar className="h-4 w-full" />
                <SkeletonBar className="h-4 w-11/12" />
                <SkeletonBar className="h-4 w-2/3" />
            </Card>
        </Skeleton>
    );
}
