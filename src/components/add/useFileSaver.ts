import { useState } from "react";

import { useSaveConfirmation } from "@/components/add/useSaveConfirmation";
import { useRuntime } from "@/context/RuntimeContext";
import type { FileArticleInput } from "@/domain/articles/saveFileArticle";
import { useErrorMessage, type DisplayableError } from "@/hooks/useErrorMessage";
import { useSaveFileMutation } from "@/store/saveApi";

type FileSaver = {
    /** Returns whether the file was saved. The file at `sourceUri` is kept in both cases. */
    saveFile: (input: FileArticleInput) => Promise<boolean>;
    /** Removes the copy that a picker, the camera or the recorder left in the cache directory. */
    deleteTemporaryFile: (uri: string) => Promise<void>;
    errorMessage: string | null;
    setError: (error: DisplayableError | undefined) => void;
};

/** Saves a PDF, photo or recording, confirms the save, and holds the message of a failure. */
export function useFileSaver(): FileSaver {
    const { files } = useRuntime().services;
    const getErrorMessage = useErrorMessage();
    const confirmSave = useSaveConfirmation();
    const [saveFileArticle] = useSaveFileMutation();
    const [error, setError] = useState<DisplayableError>();

    async function saveFile(input: FileArticleInput): Promise<boolean> {
        const result = await saveFileArticle(input);
        setError(result.error);
        if (!result.error) {
            confirmSave();
        }
        return !result.error;
    }

    return {
        saveFile,
        // The system purges the cache directory, so a failure here needs no message.
        deleteTemporaryFile: (uri) => files.deleteTemporaryFile(uri).catch(console.error),
        errorMessage: error ? getErrorMessage(error) : null,
        setError,
    };
}
