import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/useToast";

/** Returns a function that confirms a save with a light haptic and the "Saved" toast. */
export function useSaveConfirmation(): () => void {
    const { t } = useTranslation();
    const { showToast } = useToast();

    return () => {
        impactAsync(ImpactFeedbackStyle.Light).catch(console.error);
        showToast({ message: t("common.saved") });
    };
}
