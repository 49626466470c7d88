import type { ReactNode } from "react";
import { View } from "react-native";

import { Skeleton, SkeletonBar } from "@/components/skeletons/Skeleton";

const NAME_WIDTH_CLASSES = ["w-32", "w-24", "w-40", "w-28", "w-20", "w-36"];

/** The shape of a list of tags while it loads. */
export function TagListSkeleton(): ReactNode {
    return (
        <Skeleton className="px-5">
            {NAME_WIDTH_CLASSES.map((widthClass) => (
                <View key={widthClass} className="h-14 flex-row items-center justify-between">
                    <SkeletonBar className={`h-5 ${widthClass}`} />
                    <SkeletonBar className="h-3.5 w-16" />
                </View>
            ))}
        </Skeleton>
    );
}
