import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

/** Groups `SkeletonBar` shapes into one loading indicator. */
export function Skeleton({ className, children }: { className?: string; children: ReactNode }): ReactNode {
    const { t } = useTranslation();
    return (
        <View accessible role="progressbar" aria-label={t("common.loading")} className={className}>
            {children}
        </View>
    );
}

/** The shape of a row of chips. */
export function SkeletonChips({ widthClasses }: { widthClasses: string[] }): ReactNode {
    return (
        <View className="min-h-11 flex-row items-center gap-2">
            {widthClasses.map((widthClass, index) => (
                <View key={index} className={`min-h-[34px] rounded-full bg-surface-muted ${widthClass}`} />
            ))}
        </View>
    );
}

/** One shape of a skeleton. `className` sets its size. */
export function SkeletonBar({ className }: { className: string }): ReactNode {
    return <View className={`rounded-lg bg-surface-muted ${className}`} />;
}
