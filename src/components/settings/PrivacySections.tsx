import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CardRow } from "@/components/controls/CardRow";
import { CardRowGroup } from "@/components/controls/CardRowGroup";

const DATA_TRANSFERS = [
    { key: "links", icon: "link-outline" },
    { key: "sync", icon: "cloud-outline" },
    { key: "backup", icon: "archive-outline" },
    { key: "translation", icon: "language-outline" },
    { key: "speech", icon: "mic-outline" },
] as const;

/** What stays on the device, and every occasion on which something leaves it. */
export function PrivacySections(): ReactNode {
    const { t } = useTranslation();

    return (
        <>
            <CardRowGroup label={t("settings.about.staysLabel")}>
                <CardRow
                    icon="lock-closed-outline"
                    label={t("settings.about.privacy.processing.title")}
                    description={t("settings.about.privacy.processing.description")}
                />
            </CardRowGroup>
            <CardRowGroup label={t("settings.about.leavesLabel")}>
                {DATA_TRANSFERS.map(({ key, icon }) => (
                    <CardRow
                        key={key}
                        icon={icon}
                        label={t(`settings.about.privacy.${key}.title`)}
                        description={t(`settings.about.privacy.${key}.description`)}
                    />
                ))}
            </CardRowGroup>
        </>
    );
}
