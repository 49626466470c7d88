import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/controls/IconButton";
import { AppText } from "@/components/ui/AppText";
import { useAppNavigation } from "@/hooks/useAppNavigation";

type StackScreenProps = {
    /** Shown in the bar above a hairline. A page with its own headline passes it once that has scrolled away. */
    title?: string;
    titleLang?: string | null;
    /** Continues a tinted page header behind the bar. */
    isTinted?: boolean;
    onOpenMenu?: () => void;
    children: ReactNode;
};

/** The frame of a pushed screen: a bar with Back, the title and the menu. Content handles the bottom inset. */
export function StackScreen({ title, titleLang, isTinted = false, onOpenMenu, children }: StackScreenProps): ReactNode {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const { goBack } = useAppNavigation();

    return (
        <View className="flex-1 bg-background">
            <View className={isTinted ? "bg-primary-soft" : "bg-background"} style={{ paddingTop: insets.top }}>
                <View className="min-h-11 flex-row items-center gap-2 px-1.5">
                    <IconButton icon="chevron-back" size={26} label={t("common.back")} onPress={goBack} />
                    <View className="flex-1">
                        {title ? (
                            <AppText
                                role="heading"
                                variant="smallTitle"
                                lang={titleLang}
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.4}
                                className="pt-0.5 text-center"
                            >
                                {title}
                            </AppText>
                        ) : null}
                    </View>
                    <View className="w-11">
                        {onOpenMenu && (
                            <IconButton
                                icon="ellipsis-horizontal"
                                label={t("common.moreActions")}
                                onPress={onOpenMenu}
                            />
                        )}
                    </View>
                </View>
                {title ? <View className="absolute bottom-0 h-px w-full bg-border" /> : null}
            </View>
            {children}
        </View>
    );
}
