import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CountList } from "@/components/transfer/CountList";
import type { RecordCounts } from "@/models/backup";

const LISTED_TYPES = [
    { type: "article", icon: "library-outline" },
    { type: "concept", icon: "book-outline" },
    { type: "tag", icon: "pricetags-outline" },
    { type: "chatThread", icon: "chatbubble-ellipses-outline" },
] as const;

/** The number of articles, concepts, tags and chats in a backup or an export. */
export function RecordCountList({ counts }: { counts: Partial<RecordCounts> }): ReactNode {
    const { t } = useTranslation();
    const rows = LISTED_TYPES.map(({ type, icon }) => ({
        icon,
        label: t(`transfer.counts.${type}`),
        count: counts[type] ?? 0,
    }));
    return <CountList rows={rows} />;
}
