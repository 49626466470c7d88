import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BaseTextInput } from "@/components/controls/BaseTextInput";
import { IconButton } from "@/components/controls/IconButton";
import { Icon } from "@/components/ui/Icon";

type SearchFieldProps = { value: string; onChangeText: (text: string) => void; placeholder: string };

/** A clearable search field. `placeholder` is also its accessibility label. */
export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps): ReactNode {
    const { t } = useTranslation();
    return (
        <View
            className={`flex-row items-center gap-2 rounded-input bg-surface-muted ${value === "" ? "px-3" : "pl-3"}`}
        >
            <Icon name="search-outline" size={18} color="foreground-muted" />
            <BaseTextInput
                role="searchbox"
                aria-label={placeholder}
                placeholder={placeholder}
                value={value}
                onChangeText={onChangeText}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                className="py-2"
            />
            {value !== "" && (
                <IconButton
                    icon="close-circle"
                    size={18}
                    color="foreground-muted"
                    label={t("common.clear")}
                    onPress={() => onChangeText("")}
                />
            )}
        </View>
    );
}
