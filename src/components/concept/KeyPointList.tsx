import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { BulletPoint } from "@/components/ui/BulletPoint";
import { SectionLabel } from "@/components/ui/SectionLabel";
import type { ConceptPage, NumberedKeyPoint } from "@/models/concept";
import { NO_BREAK_SPACE } from "@/styles/typography";

const MAX_MARKER_COUNT = 4;

type KeyPointListProps = { page: ConceptPage; onSelectPoint: (point: NumberedKeyPoint) => void };

/** The key points with the numbers of their sources. Each one opens its excerpts. */
export function KeyPointList({ page, onSelectPoint }: KeyPointListProps): ReactNode {
    const { t } = useTranslation();

    function getPointLabel({ text, sourceNumbers }: NumberedKeyPoint): string {
        const count = sourceNumbers.length;
        const numbers = sourceNumbers.join(t("concept.listSeparator"));
        const citation =
            count > MAX_MARKER_COUNT
                ? t("concept.sourceCount", { count })
                : t("concept.sourceNumbers", { count, numbers });
        return `${text} ${citation}`;
    }

    return (
        <View className="gap-1">
            <SectionLabel label={t(page.hasGeneratedPoints ? "concept.keyPoints" : "concept.excerpts")} />
            <View className="-mb-1.5">
                {page.keyPoints.map((point, index) => (
                    <Touchable
                        key={index}
                        aria-label={getPointLabel(point)}
                        accessibilityHint={t("concept.trace.hint")}
                        onPress={() => onSelectPoint(point)}
                        className="min-h-11 justify-center py-1.5"
                    >
                        <BulletPoint>
                            <AppText variant="reading" lang={page.lang} plainText={point.text}>
                                {page.hasGeneratedPoints
                                    ? point.text
                                    : t("concept.quotation", { text: point.text, lng: page.lang })}
                                {/* A line height of its own would replace the paragraph's on Android. */}
                                <AppText variant="metadataStrong" color="primary" style={{ lineHeight: undefined }}>
                                    {formatMarkers(point.sourceNumbers)}
                                </AppText>
                            </AppText>
                        </BulletPoint>
                    </Touchable>
                ))}
            </View>
        </View>
    );
}

/** Returns " [1] [2] [3] [4] +9", with spaces that keep the markers on the line of the last word. */
function formatMarkers(sourceNumbers: number[]): string {
    const markers = sourceNumbers.slice(0, MAX_MARKER_COUNT).map((sourceNumber) => `[${sourceNumber}]`);
    const omittedCount = sourceNumbers.length - markers.length;
    return ["", ...markers, ...(omittedCount > 0 ? [`+${omittedCount}`] : [])].join(NO_BREAK_SPACE);
}
