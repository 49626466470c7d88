import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useState, type RefObject } from "react";

import { getReadingPosition, scrollToPosition } from "@/components/reader/readerScrolling";
import { locatePassage, type TextVersion } from "@/domain/reader/locatePassage";
import { createReaderRows, findPositionOfOffset, mapPosition, type ReaderRow } from "@/domain/reader/readerRows";
import type { Article } from "@/models/article";
import type { TextRange } from "@/utils/text/parseBlocks";

type Reader = {
    version: TextVersion;
    rows: ReaderRow[];
    highlightedRange: TextRange | null;
    isPassageMissing: boolean;
    /** True while the list is jumping to a position. */
    isPositioning: boolean;
    /** Shows the other version of the text at the same paragraph. */
    selectVersion: (version: TextVersion) => void;
    markListLoaded: () => void;
};

/** Chooses the text that the reader shows, and scrolls `listRef` to `excerpt` once the list has loaded. */
export function useReader(
    article: Article,
    excerpt: string | undefined,
    listRef: RefObject<FlashListRef<ReaderRow> | null>,
): Reader {
    const { originalText, originalLang, translatedText, outputLang } = article;
    const rowsByVersion = {
        originalText: useMemo(() => createReaderRows(originalText, originalLang), [originalText, originalLang]),
        translatedText: useMemo(() => createReaderRows(translatedText ?? "", outputLang), [translatedText, outputLang]),
    };
    const passage = excerpt ? locatePassage({ originalText, translatedText }, excerpt) : null;
    const [selectedVersion, setSelectedVersion] = useState(passage?.version ?? "translatedText");
    const [targetPosition, setTargetPosition] = useState(
        () => passage && findPositionOfOffset(rowsByVersion[passage.version], passage.range.start),
    );
    const [isListLoaded, setIsListLoaded] = useState(false);
    const version = translatedText === null ? "originalText" : selectedVersion;

    useEffect(() => {
        if (isListLoaded && targetPosition && listRef.current) {
            scrollToPosition(listRef.current, targetPosition)
                .catch(console.error)
                .finally(() => setTargetPosition(null));
        }
    }, [isListLoaded, targetPosition, listRef]);

    return {
        version,
        rows: rowsByVersion[version],
        highlightedRange: passage?.version === version ? passage.range : null,
        isPassageMissing: Boolean(excerpt) && passage === null,
        isPositioning: targetPosition !== null,
        markListLoaded: () => setIsListLoaded(true),
        selectVersion(nextVersion) {
            const position = listRef.current && getReadingPosition(listRef.current);
            setSelectedVersion(nextVersion);
            setTargetPosition(position && mapPosition(position, rowsByVersion[version], rowsByVersion[nextVersion]));
        },
    };
}
