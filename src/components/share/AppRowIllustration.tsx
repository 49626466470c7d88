import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { SheetIllustration } from "@/components/share/SheetIllustration";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/context/ThemeContext";
import { createWavePath } from "@/styles/createWavePath";

const APP_ICON_PATH = [6, 14, 22]
    .map((centerY) => createWavePath({ centerY, amplitude: -2, wavelength: 20, periodCount: 1.5 }))
    .join(" ");

/** The share sheet's row of apps, with Tidefolio among them. */
export function AppRowIllustration(): ReactNode {
    const { t } = useTranslation();
    const { colors } = useTheme();

    return (
        <SheetIllustration>
            <View className="flex-row items-start justify-between pt-1">
                <OtherApp icon="chatbubble-outline" />
                <OtherApp icon="mail-outline" />
                <View className="items-center gap-1">
                    <View className="h-12 w-12 items-center justify-center rounded-input bg-primary">
                        <Svg width={34} height={28} viewBox="-2 0 34 28">
                            <Path
                                d={APP_ICON_PATH}
                                fill="none"
                                stroke={colors["on-primary"]}
                                strokeWidth={2}
                                strokeLinecap="round"
                            />
                        </Svg>
                    </View>
                    <AppText variant="metadataStrong" allowFontScaling={false}>
                        {t("common.appName")}
                    </AppText>
                </View>
                <OtherApp icon="ellipsis-horizontal" />
            </View>
        </SheetIllustration>
    );
}

function OtherApp({ icon }: { icon: IconName }): ReactNode {
    return (
        <View className="items-center gap-4 pt-1.5">
            <View className="h-9 w-9 items-center justify-center rounded-[9px] bg-surface-muted">
                <Icon name={icon} size={18} color="foreground-muted" />
            </View>
            <View className="h-1.5 w-7 rounded-full bg-border" />
        </View>
    );
}
