import type { PickedFile } from "@/components/add/filePickers";
import { useFileSaver } from "@/components/add/useFileSaver";
import type { FileArticleInput } from "@/domain/articles/saveFileArticle";

type FileImportOptions = {
    pickFile: () => Promise<PickedFile | null>;
    describeFile: (file: PickedFile) => Promise<Omit<FileArticleInput, "sourceUri">>;
    onSaved: () => void;
};

/** Lets the user pick a file, saves it and removes the picker's copy. Cancelling the picker changes nothing. */
export function useFileImport({ pickFile, describeFile, onSaved }: FileImportOptions): {
    importFile: () => Promise<void>;
    errorMessage: string | null;
} {
    const { saveFile, deleteTemporaryFile, errorMessage, setError } = useFileSaver();

    async function savePickedFile(file: PickedFile): Promise<void> {
        if (await saveFile({ ...(await describeFile(file)), sourceUri: file.uri })) {
            onSaved();
        }
    }

    async function importFile(): Promise<void> {
        setError(undefined);
        try {
            const file = await pickFile();
            if (file) {
                await savePickedFile(file).finally(() => deleteTemporaryFile(file.uri));
            }
        } catch {
            // A picker rejects when it cannot download or copy the file, and `describeFile` when it cannot decode it.
            setError({ code: "fileUnreadable" });
        }
    }

    return { importFile, errorMessage };
}
