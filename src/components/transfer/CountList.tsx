import type { ReactNode } from "react";

import { CardRow } from "@/components/controls/CardRow";
import { CardRowGroup } from "@/components/controls/CardRowGroup";
import { AppText } from "@/components/ui/AppText";
import type { IconName } from "@/components/ui/Icon";
import { useFormatters } from "@/hooks/useFormatters";

type CountListProps = {
    rows: { label: string; icon: IconName; count: number; description?: string }[];
};

/** A card of labelled counts. A count of zero is left out, except in the first row. */
export function CountList({ rows }: CountListProps): ReactNode {
    const { formatNumber } = useFormatters();
    const visibleRows = rows.filter((row, index) => index === 0 || row.count > 0);

    return (
        <CardRowGroup>
            {visibleRows.map(({ count, ...row }) => (
                <CardRow
                    key={row.label}
                    {...row}
                    trailingControl={<AppText variant="bodyStrong">{formatNumber(count)}</AppText>}
                />
            ))}
        </CardRowGroup>
    );
}
