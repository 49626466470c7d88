import type { ReactNode } from "react";
import { View } from "react-native";

import { BulletPoint } from "@/components/ui/BulletPoint";
import { HighlightedText } from "@/components/ui/HighlightedText";
import { getRowHighlights, type ReaderRow } from "@/domain/reader/readerRows";
import { splitTableCells } from "@/domain/reader/splitTableCells";
import type { TextRange } from "@/utils/text/parseBlocks";

const INDENT_PER_SPACE = 8;
const MAX_INDENT = 64;

type ReaderBlockProps = {
    row: ReaderRow;
    lang: string | null;
    /** The cited passage, as a range of the whole text. */
    highlightedRange: TextRange | null;
    /** True when the next row is of the same kind. List items and table rows then sit closer together. */
    isContinued: boolean;
};

/** One paragraph, heading, list item, quote, code block or table row of the reader. */
export function ReaderBlock({ row, lang, highlightedRange, isContinued }: ReaderBlockProps): ReactNode {
    const textProps = { selectable: true, lang, text: row.text, ranges: getRowHighlights(row, highlightedRange) };

    switch (row.kind) {
        case "heading":
            return <HighlightedText {...textProps} role="heading" variant="rowTitle" className="px-5 pb-2 pt-3" />;
        case "paragraph":
            return <HighlightedText {...textProps} variant="reading" className="px-5 pb-4" />;
        case "listItem":
            return (
                <View
                    className={`px-5 ${isContinued ? "pb-1.5" : "pb-4"}`}
                    style={{ marginLeft: Math.min(row.prefix.search(/\S/) * INDENT_PER_SPACE, MAX_INDENT) }}
                >
                    <BulletPoint marker={/\d+[.)]/.exec(row.prefix)?.[0]}>
                        <HighlightedText {...textProps} variant="reading" />
                    </BulletPoint>
                </View>
            );
        case "quote":
            return (
                <View className="mx-5 mb-4 border-l-2 border-primary pl-4">
                    <HighlightedText {...textProps} variant="reading" color="foreground-secondary" />
                </View>
            );
        case "code":
            return (
                <View className="mx-5 mb-4 rounded-input bg-surface-muted p-3">
                    <HighlightedText {...textProps} variant="code" />
                </View>
            );
        case "tableRow":
            return (
                <View
                    className={`mx-5 flex-row flex-wrap gap-x-3 border-b border-border py-2 ${isContinued ? "" : "mb-5"}`}
                >
                    {splitTableCells(row).map((cell) => (
                        <HighlightedText
                            key={cell.start}
                            {...textProps}
                            variant="callout"
                            text={cell.text}
                            ranges={getRowHighlights(cell, highlightedRange)}
                            className="min-w-14 flex-1"
                        />
                    ))}
                </View>
            );
    }
}
