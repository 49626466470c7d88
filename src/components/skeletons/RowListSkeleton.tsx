import type { ReactNode } from "react";
import { View } from "react-native";

import { Skeleton, SkeletonBar } from "@/components/skeletons/Skeleton";

const TITLE_WIDTH_CLASSES = ["w-1/2", "w-2/3", "w-2/5", "w-3/5", "w-1/3"];

/** The loading state of a list whose rows have a title and one line of metadata. */
export function RowListSkeleton(): ReactNode {
    return (
        <Skeleton className="px-5">
            {TITLE_WIDTH_CLASSES.map((widthClass) => (
                <View key={widthClass} className="gap-2 border-b border-border py-4">
                    <SkeletonBar className={`h-4 ${widthClass}`} />
                    <SkeletonBar className="h-3 w-1/5" />
                </View>
            ))}
        </Skeleton>
    );
}
