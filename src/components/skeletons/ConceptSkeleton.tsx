import type { ReactNode } from "react";
import { View } from "react-native";

import { WaveEdge } from "@/components/concept/WaveEdge";
import { Skeleton, SkeletonBar } from "@/components/skeletons/Skeleton";

const LAST_LINE_WIDTH_CLASSES = ["w-2/3", "w-1/3", "w-1/2"];

/** The shape of a concept page: the tinted header and three key points. */
export function ConceptSkeleton(): ReactNode {
    return (
        <Skeleton>
            <View className="gap-3 bg-primary-soft px-5 pb-2.5 pt-3">
                <View className="h-8 w-2/3 rounded-lg bg-surface opacity-60" />
                <View className="h-3.5 w-1/2 rounded-lg bg-surface opacity-60" />
            </View>
            <WaveEdge />
            <View className="gap-6 px-5 pt-4">
                <SkeletonBar className="h-3 w-1/4" />
                {LAST_LINE_WIDTH_CLASSES.map((widthClass) => (
                    <View key={widthClass} className="gap-3">
                        <SkeletonBar className="h-4 w-full" />
                        <SkeletonBar className={`h-4 ${widthClass}`} />
                    </View>
                ))}
            </View>
        </Skeleton>
    );
}
