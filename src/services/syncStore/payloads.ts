import { z } from "zod";

import { RECORD_FORMAT_VERSION, type RecordVersion } from "@/models/recordVersion";
import { SyncError } from "@/models/syncStore";
import { parseJson } from "@/utils/text/parseJson";

const payloadSchema = z.object({ formatVersion: z.int(), version: z.unknown().optional() });

/** Returns the JSON that a CloudKit record stores for `version`. */
export function encodePayload(version: RecordVersion): string {
    return JSON.stringify({ formatVersion: RECORD_FORMAT_VERSION, version });
}

/**
 * Returns the unvalidated version in `payload`, or null when it has none. A newer format stops the pull instead,
 * because skipping the record would move the change token past it permanently.
 */
export function decodePayload(payload: string): unknown {
    const decoded = payloadSchema.safeParse(parseJson(payload)).data;
    if (decoded && decoded.formatVersion > RECORD_FORMAT_VERSION) {
        throw new SyncError(
            "formatTooNew",
            `formatVersion ${decoded.formatVersion} is above the latest supported version ${RECORD_FORMAT_VERSION}`,
        );
    }
    return decoded?.version ?? null;
}
