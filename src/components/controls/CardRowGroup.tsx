import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { SectionLabel } from "@/components/ui/SectionLabel";

type CardRowGroupProps = { label?: string; footnote?: string; children: ReactNode };

/** A card whose children are separated by hairlines, with an optional section label and footnote. */
export function CardRowGroup({ label, footnote, children }: CardRowGroupProps): ReactNode {
    const rows = Children.toArray(children).filter(isValidElement);

    return (
        <View className="gap-2">
            {label ? <SectionLabel label={label} /> : null}
            <Card className="px-3.5">
                {rows.map((row, index) => (
                    <View key={row.key} className={`border-border ${index > 0 ? "border-t" : ""}`}>
                        {row}
                    </View>
                ))}
            </Card>
            {footnote ? (
                <AppText variant="metadata" color="foreground-muted" className="px-3.5">
                    {footnote}
                </AppText>
            ) : null}
        </View>
    );
}
