import { useState, type ReactNode } from "react";

import { TagChooser } from "@/components/tag/TagChooser";
import type { DisplayableError } from "@/hooks/useErrorMessage";
import type { TagSelection } from "@/models/shareInbox";
import { useSelectSharedTagsMutation } from "@/store/shareApi";
import { foldCase } from "@/utils/text/foldCase";

/** The tag picker for all items of one share. */
export function SharedTagChooser({ itemIds, onDone }: { itemIds: string[]; onDone: () => void }): ReactNode {
    const [selectSharedTags] = useSelectSharedTagsMutation();
    const [selection, setSelection] = useState<TagSelection>({ itemIds, tagNames: [], revision: 0 });

    function getNamesExcept(excludedName: string): string[] {
        return selection.tagNames.filter((name) => foldCase(name) !== foldCase(excludedName));
    }

    async function selectTags(tagNames: string[]): Promise<{ error?: DisplayableError }> {
        const nextSelection = { itemIds, tagNames, revision: selection.revision + 1 };
        // Set before the commit, so that a second tap builds on the first.
        setSelection(nextSelection);
        const result = await selectSharedTags(nextSelection);
        if (result.error) {
            setSelection((current) => ({ ...current, tagNames: selection.tagNames }));
        }
        return result;
    }

    return (
        <TagChooser
            selectedNames={selection.tagNames}
            onAddTag={(name) => selectTags([...getNamesExcept(name), name])}
            onRemoveTag={(name) => selectTags(getNamesExcept(name))}
            onDone={onDone}
        />
    );
}
