import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/useToast";

/** Returns a function that copies text to the clipboard and shows the outcome. */
export function useCopyText(): (text: string) => Promise<void> {
    const { t } = useTranslation();
    const { showToast } = useToast();

    return async (text) => {
        const isCopied = await Clipboard.setStringAsync(text);
        showToast(isCopied ? { message: t("chat.copied") } : { message: t("errors.unexpected"), isError: true });
    };
}
