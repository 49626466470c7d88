import { lightFormat } from "date-fns/lightFormat";

import { BACKUP_FORMAT_NAME, createEmptyCounts } from "@/domain/backup/backupFormat";
import { reportProgress, type TaskControls } from "@/domain/reportProgress";
import type { RecordCounts } from "@/models/backup";
import type { ExportFileWriter, FileStore } from "@/models/fileStore";
import { RECORD_TYPES } from "@/models/recordTypes";
import { RECORD_FORMAT_VERSION } from "@/models/recordVersion";
import type { Database, Transaction } from "@/storage/database";
import { countRecords, listRecordBatch } from "@/storage/recordVersions";
import { sumValues } from "@/utils/lists/sumValues";

type WriteBackupOptions = TaskControls & { database: Database; files: Pick<FileStore, "createExportFile"> };

/** Streams every record to a temporary file for the share sheet. A failure or a cancellation leaves no file. */
export function writeBackup({
    database,
    files,
    ...controls
}: WriteBackupOptions): Promise<{ uri: string; counts: RecordCounts }> {
    // One transaction makes the file a snapshot: no concept in it cites an article that was processed meanwhile.
    return database.runTransaction(async (transaction) => {
        const fileName = `Tidefolio-backup-${lightFormat(transaction.timestamp, "yyyy-MM-dd")}.jsonl`;
        const writer = await files.createExportFile(fileName);
        try {
            const counts = await writeContent(transaction, writer, controls);
            return { uri: await writer.finishFile(), counts };
        } catch (error) {
            await writer.discardFile();
            throw error;
        }
    });
}

async function writeContent(
    transaction: Transaction,
    writer: ExportFileWriter,
    controls: TaskControls,
): Promise<RecordCounts> {
    const counts = createEmptyCounts();
    for (const type of RECORD_TYPES) {
        counts[type] = await countRecords(transaction, type);
    }
    const totalCount = sumValues(Object.values(counts));

    await writeLines(writer, [
        { format: BACKUP_FORMAT_NAME, formatVersion: RECORD_FORMAT_VERSION, createdAt: transaction.timestamp },
    ]);
    let writtenCount = 0;
    for (const type of RECORD_TYPES) {
        let records = await listRecordBatch(transaction, type);
        while (records.length > 0) {
            await writeLines(
                writer,
                records.map((record) => ({ type, record })),
            );
            writtenCount += records.length;
            await reportProgress(controls, writtenCount / totalCount);
            records = await listRecordBatch(transaction, type, records.at(-1)?.id);
        }
    }
    await writeLines(writer, [{ counts }]);
    return counts;
}

function writeLines(writer: ExportFileWriter, values: object[]): Promise<void> {
    return writer.writeChunk(new TextEncoder().encode(values.map((value) => `${JSON.stringify(value)}\n`).join("")));
}
