import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Button } from "@/components/controls/Button";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { StackScreen } from "@/components/layout/StackScreen";
import { AppRowIllustration } from "@/components/share/AppRowIllustration";
import { GuideStep } from "@/components/share/GuideStep";
import { SavedIllustration } from "@/components/share/SavedIllustration";
import { ShareButtonIllustration } from "@/components/share/ShareButtonIllustration";
import { AppText } from "@/components/ui/AppText";
import { Notice } from "@/components/ui/Notice";
import { useAppNavigation } from "@/hooks/useAppNavigation";

const STEPS = [
    { key: "share", Illustration: ShareButtonIllustration },
    { key: "choose", Illustration: AppRowIllustration },
    { key: "saved", Illustration: SavedIllustration },
] as const;

/** The illustrated guide to saving from other apps. */
export function ShareGuideScreen(): ReactNode {
    const { t } = useTranslation();
    const { goBack } = useAppNavigation();
    return (
        <StackScreen title={t("share.guide.title")}>
            <ScrollContent>
                <AppText variant="reading">{t("share.guide.intro")}</AppText>
                {STEPS.map(({ key, Illustration }, index) => (
                    <GuideStep
                        key={key}
                        stepNumber={index + 1}
                        title={t(`share.guide.${key}.title`)}
                        message={t(`share.guide.${key}.message`, {
                            context: Platform.OS === "android" ? "android" : undefined,
                        })}
                        illustration={<Illustration />}
                    />
                ))}
                {Platform.OS !== "android" && (
                    <Notice
                        tone="primary"
                        icon="compass-outline"
                        title={t("share.guide.safariTip.title")}
                        message={t("share.guide.safariTip.message")}
                    />
                )}
                <Button label={t("common.done")} onPress={goBack} />
            </ScrollContent>
        </StackScreen>
    );
}
