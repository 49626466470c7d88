import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";

/** The user's question. A long press offers the system's Copy. */
export function QuestionBubble({ text }: { text: string }): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="max-w-[85%] self-end rounded-[18px] rounded-br bg-primary px-4 py-2.5">
            <AppText selectable color="on-primary" accessibilityHint={t("chat.questionHint")}>
                {text}
            </AppText>
        </View>
    );
}
