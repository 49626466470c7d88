import { DEFAULT_SETTINGS, type Settings } from "@/models/settings";
import type { Queryable, Transaction } from "@/storage/database";

/** Returns the stored settings, with the default for each key that was never written. */
export async function getSettings(queryable: Queryable): Promise<Settings> {
    const rows = await queryable.selectRows<{ key: string; value: string }>("SELECT key, value FROM settings");
    return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.value)])) };
}

/** Writes the given settings and leaves the others unchanged. */
export async function updateSettings(transaction: Transaction, changes: Partial<Settings>): Promise<void> {
    for (const [key, value] of Object.entries(changes)) {
        await transaction.runStatement("INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)", [
            key,
            JSON.stringify(value),
        ]);
        transaction.reportChange({ type: "settings", id: key, operation: "update" });
    }
}
