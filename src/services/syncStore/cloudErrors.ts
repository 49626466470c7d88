import { SyncError, type SyncErrorCode } from "@/models/syncStore";
import type { CloudError, CloudErrorCode, CloudResult } from "@modules/cloud-sync/cloudSyncModule.types";

const DEFAULT_RETRY_AFTER_SECONDS = 30;

/** When the items of one request fail in different ways, the first code in this table decides. */
const SYNC_CODES_BY_CLOUD_CODE: [CloudErrorCode, SyncErrorCode][] = [
    ["userDeletedZone", "zoneDeleted"],
    ["notAuthenticated", "signedOut"],
    ["accountTemporarilyUnavailable", "signedOut"],
    ["quotaExceeded", "quotaExceeded"],
    ["permissionFailure", "permissionDenied"],
    ["managedAccountRestricted", "permissionDenied"],
    ["zoneNotFound", "zoneNotFound"],
    ["changeTokenExpired", "tokenExpired"],
    ["requestRateLimited", "throttled"],
    ["zoneBusy", "throttled"],
    ["serviceUnavailable", "throttled"],
    ["networkUnavailable", "offline"],
    ["networkFailure", "offline"],
    ["serverResponseLost", "offline"],
    ["serverRecordChanged", "throttled"],
];

/** Returns the error of the request, or else the error of each failed item. */
export function listCloudErrors(result: CloudResult<unknown>): CloudError[] {
    if (!("error" in result)) {
        return result.itemErrors;
    }
    return result.error.itemErrors?.length ? result.error.itemErrors : [result.error];
}

/** Returns the value of `result`. Throws a `SyncError` when it has any error other than `expectedItemCode`. */
export function unwrapResult<Value>(result: CloudResult<Value>, expectedItemCode?: CloudErrorCode): Value {
    const errors = listCloudErrors(result).filter((error) => error.code !== expectedItemCode);
    if ("error" in result || errors.length > 0) {
        throw createSyncError(errors);
    }
    return result.value;
}

function createSyncError(errors: CloudError[]): SyncError {
    const [, code = "unexpected"] =
        SYNC_CODES_BY_CLOUD_CODE.find(([cloudCode]) => errors.some((error) => error.code === cloudCode)) ?? [];
    const retryAfterSeconds = Math.max(...errors.map((error) => error.retryAfterSeconds ?? 0));
    const messages = new Set(errors.map((error) => `${error.code}: ${error.message}`));
    return new SyncError(code, `The CloudKit request failed with ${[...messages].join("; ")}`, {
        details:
            code === "throttled" ? { retryAfterMs: (retryAfterSeconds || DEFAULT_RETRY_AFTER_SECONDS) * 1000 } : {},
    });
}
