import type { ReactNode } from "react";

import { CardRow } from "@/components/controls/CardRow";
import { CardRowGroup } from "@/components/controls/CardRowGroup";
import { BottomSheet } from "@/components/sheets/BottomSheet";
import type { IconName } from "@/components/ui/Icon";
import type { SheetProps } from "@/hooks/useSheet";

export type MenuItem = {
    label: string;
    icon: IconName;
    onPress: () => unknown;
    description?: string;
    isDestructive?: boolean;
};

/** A list of actions. Choosing one closes the menu, and the action may open another sheet. */
export function MenuSheet({ items, ...props }: SheetProps & { title: string; items: MenuItem[] }): ReactNode {
    function selectItem(item: MenuItem): void {
        props.onClose();
        item.onPress();
    }

    return (
        <BottomSheet {...props}>
            <CardRowGroup>
                {items.map((item) => (
                    <CardRow key={item.label} {...item} trailingControl={null} onPress={() => selectItem(item)} />
                ))}
            </CardRowGroup>
        </BottomSheet>
    );
}
