import type { ReactNode } from "react";
import { View } from "react-native";

import { Skeleton, SkeletonBar, SkeletonChips } from "@/components/skeletons/Skeleton";
import { Card } from "@/components/ui/Card";

const TITLE_WIDTH_CLASSES = ["w-1/2", "w-1/3", "w-2/3"];

/** The shape of the Knowledge tab: the search field, the order chips and concept cards. */
export function KnowledgeSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-3 px-5">
            <View className="-mb-1.5 gap-1.5">
                <View className="h-11 rounded-input bg-surface-muted" />
                <SkeletonChips widthClasses={["w-28", "w-28"]} />
            </View>
            {TITLE_WIDTH_CLASSES.map((widthClass) => (
                <Card key={widthClass} className="gap-3 p-4">
                    <SkeletonBar className={`h-5 ${widthClass}`} />
                    <SkeletonBar className="h-3.5 w-full" />
                    <SkeletonBar className="h-3.5 w-2/3" />
                    <SkeletonBar className="h-3 w-1/3" />
                </Card>
            ))}
        </Skeleton>
    );
}
