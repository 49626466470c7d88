import type { ReactNode } from "react";
import { View } from "react-native";

import { Skeleton, SkeletonBar } from "@/components/skeletons/Skeleton";

const TITLE_WIDTH_CLASSES = ["w-3/4", "w-1/2", "w-4/5", "w-3/5"];

/** The shape of the Chat tab's rows. */
export function ThreadListSkeleton(): ReactNode {
    return (
        <Skeleton className="px-5">
            {TITLE_WIDTH_CLASSES.map((widthClass) => (
                <View key={widthClass} className="gap-2.5 border-b border-border py-4">
                    <SkeletonBar className={`h-5 ${widthClass}`} />
                    <SkeletonBar className="h-3.5 w-full" />
                    <SkeletonBar className="h-3.5 w-2/3" />
                    <SkeletonBar className="h-3 w-14" />
                </View>
            ))}
        </Skeleton>
    );
}
