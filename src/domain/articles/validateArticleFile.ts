import { InputError } from "@/models/errors";
import type { FileStore } from "@/models/fileStore";
import { BYTES_PER_MEGABYTE, LIMITS } from "@/models/limits";

const SECONDS_PER_MINUTE = 60;
const DEFAULT_EXTENSIONS = { pdf: "pdf", photo: "jpg", audio: "m4a" };
const FILE_EXTENSION = /\.([a-z0-9]{2,5})$/i;

type ArticleFile = { kind: "pdf" | "photo" | "audio"; sourceUri: string; audioDurationSeconds?: number | null };

/** Checks a file against the input limits and returns the extension to store it with. Throws `InputError`. */
export async function validateArticleFile(files: FileStore, file: ArticleFile): Promise<{ extension: string }> {
    validateAudioDuration(file.audioDurationSeconds ?? 0);
    await validateFileSize(files, file);
    // The system's audio decoder selects the format by the file extension.
    return { extension: FILE_EXTENSION.exec(file.sourceUri)?.[1]?.toLowerCase() ?? DEFAULT_EXTENSIONS[file.kind] };
}

function validateAudioDuration(durationSeconds: number): void {
    // A recording that stops at the limit is a fraction of a second longer than the limit.
    if (Math.floor(durationSeconds) > LIMITS.audioSeconds) {
        throw new InputError("audioTooLong", `durationSeconds ${durationSeconds} exceeds ${LIMITS.audioSeconds}`, {
            details: { limit: LIMITS.audioSeconds / SECONDS_PER_MINUTE },
        });
    }
}

async function validateFileSize(files: FileStore, { kind, sourceUri }: ArticleFile): Promise<void> {
    const byteCount = await files.getByteCount(sourceUri).catch((cause: unknown) => {
        throw new InputError("fileUnreadable", "getByteCount rejected for sourceUri", { cause });
    });
    if (byteCount === 0) {
        throw new InputError("fileUnreadable", "The file at sourceUri has 0 bytes");
    }
    // Audio is limited by its duration: 60 minutes at 128 kbit/s are 58 MB.
    if (kind !== "audio" && byteCount > LIMITS.fileBytes) {
        throw new InputError("fileTooLarge", `byteCount ${byteCount} exceeds ${LIMITS.fileBytes}`, {
            details: { limit: LIMITS.fileBytes / BYTES_PER_MEGABYTE },
        });
    }
}
