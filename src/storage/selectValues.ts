import type { SqlValue } from "@/models/sqliteDriver";
import type { Queryable } from "@/storage/database";

/** Returns the value of each row of `sql`, which must select exactly one column. */
export async function selectValues<Value extends SqlValue>(
    queryable: Queryable,
    sql: string,
    parameters?: SqlValue[],
): Promise<Value[]> {
    const rows = await queryable.selectRows<Record<string, Value>>(sql, parameters);
    return rows.flatMap((row) => Object.values(row));
}

/** Returns the one number that `sql` selects, or 0 when it selects NULL or no row. */
export async function selectCount(queryable: Queryable, sql: string, parameters?: SqlValue[]): Promise<number> {
    const [count] = await selectValues<number | null>(queryable, sql, parameters);
    return count ?? 0;
}
