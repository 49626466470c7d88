import { Fragment, type ReactNode } from "react";
import { Text } from "react-native";

import { AppText, type AppTextProps } from "@/components/ui/AppText";
import type { TextRange } from "@/utils/text/parseBlocks";

type HighlightedTextProps = Omit<AppTextProps, "children"> & {
    text: string;
    /** Ranges of `text` in ascending order, without overlaps. */
    ranges: TextRange[];
};

/** Text in which cited passages or search matches are marked. */
export function HighlightedText({ text, ranges, ...props }: HighlightedTextProps): ReactNode {
    return (
        <AppText plainText={text} {...props}>
            {ranges.map((range, index) => (
                <Fragment key={range.start}>
                    {text.slice(ranges[index - 1]?.end ?? 0, range.start)}
                    <Text testID="highlight" className="bg-highlight text-foreground">
                        {text.slice(range.start, range.end)}
                    </Text>
                </Fragment>
            ))}
            {text.slice(ranges.at(-1)?.end ?? 0)}
        </AppText>
    );
}
