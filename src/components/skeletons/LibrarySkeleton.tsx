import type { ReactNode } from "react";
import { View } from "react-native";

import { Skeleton, SkeletonBar, SkeletonChips } from "@/components/skeletons/Skeleton";

const ROW_COUNT = 6;

/** The shape of the Library while its first page loads. */
export function LibrarySkeleton(): ReactNode {
    return (
        <Skeleton className="px-5">
            <View className="mb-1.5 h-11 rounded-input bg-surface-muted" />
            <SkeletonChips widthClasses={["w-11", "w-20", "w-16", "w-20"]} />
            {Array.from({ length: ROW_COUNT }, (_, index) => (
                <View key={index} className="flex-row gap-3.5 border-b border-border py-4">
                    <SkeletonBar className="h-10 w-10" />
                    <View className="flex-1 gap-2">
                        <SkeletonBar className="h-4" />
                        <SkeletonBar className="h-4 w-3/5" />
                        <SkeletonBar className="mt-1 h-3 w-2/5" />
                    </View>
                </View>
            ))}
        </Skeleton>
    );
}
