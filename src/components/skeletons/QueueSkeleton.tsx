import type { ReactNode } from "react";
import { View } from "react-native";

import { Skeleton, SkeletonBar } from "@/components/skeletons/Skeleton";
import { Card } from "@/components/ui/Card";

const COLUMN_COUNT = 3;

/** The shape of the queue's counts and its current item. */
export function QueueSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-6 p-5">
            <Card className="flex-row py-4">
                {Array.from({ length: COLUMN_COUNT }, (_, index) => (
                    <View key={index} className="flex-1 items-center gap-2">
                        <SkeletonBar className="h-7 w-7" />
                        <SkeletonBar className="h-3 w-14" />
                    </View>
                ))}
            </Card>
            <Card className="gap-4 p-4">
                <SkeletonBar className="h-3 w-1/3" />
                <SkeletonBar className="h-5 w-4/5" />
                <SkeletonBar className="h-1.5" />
            </Card>
        </Skeleton>
    );
}
