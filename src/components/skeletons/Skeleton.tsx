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

/** One shape of a skeleton. `className` sets its size. */
export function SkeletonBar({ className }: { className: string }): ReactNode {
    return <View className={`rounded-lg bg-surface-muted ${className}`} />;
}
