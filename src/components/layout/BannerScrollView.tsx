import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { StatusBanners } from "@/components/banners/StatusBanners";

/** The body of a tab that has no list to show. The banners scroll with `children`, so large text hides neither. */
export function BannerScrollView({ children }: { children: ReactNode }): ReactNode {
    return (
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
            <StatusBanners />
            {children}
        </ScrollView>
    );
}
