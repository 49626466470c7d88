import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banners/Banner";
import { SetupStepsSheet, type SetupStep } from "@/components/settings/SetupStepsSheet";
import { useLiveValue } from "@/hooks/useLiveValue";
import { useSheet } from "@/hooks/useSheet";
import type { AIAvailability } from "@/models/systemAI";

type UnavailableReason = Exclude<AIAvailability, "available">;

const STEPS_BY_REASON: Record<UnavailableReason, SetupStep[]> = {
    notEnabled: ["openSettings", "enableIntelligence", "matchSiriLanguage", "returnToApp"],
    modelDownloading: ["connectPower", "freeStorage", "matchSiriLanguage", "returnToApp"],
    deviceUnsupported: ["checkModel", "updateSystem", "matchSiriLanguage", "moveLibrary"],
    unknown: ["openSettings", "enableIntelligence", "matchSiriLanguage", "restartDevice"],
};

/** Says why the system AI is unavailable, and opens the steps that fix it. */
export function AvailabilityBanner(): ReactNode {
    const { t } = useTranslation();
    const availability = useLiveValue((liveValues) => liveValues.aiAvailability);
    const stepsSheet = useSheet<UnavailableReason>();
    const reason = availability === "available" ? null : availability;
    const content = reason && {
        title: t(`language.availability.${reason}.title`),
        message: t(`language.availability.${reason}.message`),
        action: { label: t("language.availability.showSteps"), onPress: () => stepsSheet.openSheet(reason) },
    };

    // The user returns from the Settings app to the open sheet, whose steps no longer apply.
    if (stepsSheet.sheetProps.isOpen && stepsSheet.value !== reason) {
        stepsSheet.closeSheet();
    }

    return (
        <>
            <Banner name="availability" icon="sparkles-outline" content={content} isMessageOptional />
            {stepsSheet.value && (
                <SetupStepsSheet
                    {...stepsSheet.sheetProps}
                    title={t(`language.availability.${stepsSheet.value}.stepsTitle`)}
                    message={t(`language.availability.${stepsSheet.value}.message`)}
                    steps={STEPS_BY_REASON[stepsSheet.value]}
                    offersSettings={stepsSheet.value !== "deviceUnsupported"}
                />
            )}
        </>
    );
}
