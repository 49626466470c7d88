import type { ReactNode } from "react";

import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/ui/Icon";
import { RowText } from "@/components/ui/RowText";
import { StatusPill } from "@/components/ui/StatusPill";

type PickerRowProps = {
    title: string;
    lang?: string;
    description: string;
    /** Says why this row is suggested. */
    suggestionLabel?: string;
    /** Makes the row one choice of a group. Omit it for a row that leads to a next step. */
    isSelected?: boolean;
    onPress: () => void;
};

/** One concept or tag in a searchable picker. */
export function PickerRow({ suggestionLabel, isSelected, onPress, ...textProps }: PickerRowProps): ReactNode {
    return (
        <Touchable
            role={isSelected === undefined ? "button" : "radio"}
            aria-checked={isSelected}
            aria-label={[textProps.title, textProps.description, suggestionLabel].filter(Boolean).join(", ")}
            onPress={() => onPress()}
            className="mx-5 flex-row items-center gap-3 border-b border-border py-3"
        >
            <RowText {...textProps}>
                {suggestionLabel ? <StatusPill tone="primary" icon="sparkles-outline" label={suggestionLabel} /> : null}
            </RowText>
            {isSelected && <Icon name="checkmark" color="primary" />}
            {isSelected === undefined && <Icon name="chevron-forward" size={16} color="foreground-muted" />}
        </Touchable>
    );
}
