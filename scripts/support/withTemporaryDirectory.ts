import { mkdtempSync, realpathSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Calls `operation` with an empty directory, which is deleted afterwards. */
export function withTemporaryDirectory<Result>(operation: (directory: string) => Result): Result {
    const directory = realpathSync(mkdtempSync(path.join(tmpdir(), "tidefolio-")));
    try {
        return operation(directory);
    } finally {
        rmSync(directory, { recursive: true, force: true });
    }
}
