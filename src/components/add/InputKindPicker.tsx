import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";

const INPUT_KINDS = [
    { kind: "url", icon: "link-outline" },
    { kind: "text", icon: "text-outline" },
    { kind: "pdf", icon: "document-text-outline" },
    { kind: "photo", icon: "camera-outline" },
    { kind: "audio", icon: "mic-outline" },
] as const;

export type InputKind = (typeof INPUT_KINDS)[number]["kind"];

type InputKindPickerProps = { selectedKind: InputKind; onSelectKind: (kind: InputKind) => void };

/** The row of five tiles at the top of the Add sheet. */
export function InputKindPicker({ selectedKind, onSelectKind }: InputKindPickerProps): ReactNode {
    const { t } = useTranslation();

    return (
        <View role="radiogroup" aria-label={t("add.kindLabel")} className="flex-row gap-2">
            {INPUT_KINDS.map(({ kind, icon }) => {
                const isSelected = kind === selectedKind;
                const color = isSelected ? "primary" : "foreground-secondary";
                return (
                    <Touchable
                        key={kind}
                        role="radio"
                        aria-checked={isSelected}
                        aria-label={t(`add.kinds.${kind}`)}
                        onPress={() => onSelectKind(kind)}
                        className={`min-h-16 flex-1 items-center justify-center gap-0.5 rounded-button border py-2 ${isSelected ? "border-primary bg-primary-soft" : "border-border bg-surface"}`}
                    >
                        <Icon name={icon} size={22} color={color} />
                        <AppText
                            variant="metadata"
                            color={color}
                            numberOfLines={1}
                            adjustsFontSizeToFit
                            maxFontSizeMultiplier={1.4}
                        >
                            {t(`add.kinds.${kind}`)}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}
