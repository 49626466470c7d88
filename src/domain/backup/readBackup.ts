import { createEmptyCounts, formatMarkerSchema, headerSchema, trailerSchema } from "@/domain/backup/backupFormat";
import { createLineReader, type Line } from "@/domain/backup/createLineReader";
import { reportProgress, type TaskControls } from "@/domain/reportProgress";
import { BackupError, type RecordCounts } from "@/models/backup";
import type { FileStore } from "@/models/fileStore";
import { RECORD_TYPES } from "@/models/recordTypes";
import {
    BATCH_BYTE_LIMIT,
    BATCH_RECORD_LIMIT,
    parseVersion,
    RECORD_FORMAT_VERSION,
    type LiveVersion,
} from "@/models/recordVersion";
import { parseJson } from "@/utils/text/parseJson";

export type BackupSource = TaskControls & { files: Pick<FileStore, "openReader">; uri: string };

export type BackupSummary = { createdAt: number; counts: RecordCounts };

type ReadLine = ReturnType<typeof createLineReader>;

/**
 * Validates a backup file line by line, and passes its records to `handleBatch` in batches of bounded size.
 * Rejects with a `BackupError`, possibly after the last batch.
 */
export async function readBackup(
    { files, uri, ...controls }: BackupSource,
    handleBatch?: (versions: LiveVersion[]) => Promise<void>,
): Promise<BackupSummary> {
    const reader = await files.openReader(uri);
    try {
        const readLine = createLineReader(reader);
        const { createdAt } = parseHeader(await readLine());
        const counts = await readRecords(readLine, async (versions, endOffset) => {
            await handleBatch?.(versions);
            await reportProgress(controls, endOffset / reader.byteCount);
        });
        return { createdAt, counts };
    } finally {
        await reader.closeFile();
    }
}

function parseHeader(line: Line | null): { createdAt: number } {
    const value = parseJson(line?.text ?? "");
    const formatVersion = formatMarkerSchema.safeParse(value).data?.formatVersion ?? 0;
    if (formatVersion > RECORD_FORMAT_VERSION) {
        throw new BackupError(
            "backupTooNew",
            `formatVersion ${formatVersion} is above the latest supported version ${RECORD_FORMAT_VERSION}`,
        );
    }
    const header = headerSchema.safeParse(value);
    if (!header.success) {
        throw new BackupError("backupInvalid", "The first line is not a backup header", { cause: header.error });
    }
    return header.data;
}

async function readRecords(
    readLine: ReadLine,
    handleBatch: (versions: LiveVersion[], endOffset: number) => Promise<void>,
): Promise<RecordCounts> {
    const counts = createEmptyCounts();
    let batch: LiveVersion[] = [];
    let batchStartOffset = 0;
    for (let line = await readLine(); line; line = await readLine()) {
        const value = parseJson(line.text);
        const version = parseVersion(value);
        if (!version || version.deleted) {
            validateTrailer(line, value, counts);
            await validateEndOfFile(readLine);
            await handleBatch(batch, line.endOffset);
            return counts;
        }
        counts[version.type] += 1;
        batch.push(version);
        if (batch.length === BATCH_RECORD_LIMIT || line.endOffset - batchStartOffset >= BATCH_BYTE_LIMIT) {
            await handleBatch(batch, line.endOffset);
            batch = [];
            batchStartOffset = line.endOffset;
        }
    }
    throw new BackupError("backupTruncated", "The file ends before its trailer");
}

function validateTrailer({ endOffset, isTerminated }: Line, value: unknown, counts: RecordCounts): void {
    const trailer = trailerSchema.safeParse(value).data;
    if (!trailer) {
        const code = isTerminated ? "backupInvalid" : "backupTruncated";
        throw new BackupError(
            code,
            `The line that ends at offset ${endOffset} is neither a valid record nor the trailer`,
        );
    }
    const type = RECORD_TYPES.find((candidate) => counts[candidate] !== trailer.counts[candidate]);
    if (type) {
        throw new BackupError(
            "backupInvalid",
            `The file has ${counts[type]} ${type} records, expected ${trailer.counts[type]}`,
        );
    }
}

async function validateEndOfFile(readLine: ReadLine): Promise<void> {
    const line = await readLine();
    if (line) {
        throw new BackupError("backupInvalid", `The line that ends at offset ${line.endOffset} follows the trailer`);
    }
}
