import { isExists } from "date-fns/isExists";
import { parseISO } from "date-fns/parseISO";

/** Unix time in seconds, milliseconds or microseconds. */
const UNIX_TIME = /^(\d{9,10})(\d{3})?(?:\d{3}|\.\d+)?$/;
const ISO_DATE_TIME = /^\d{4}-\d{2}-\d{2}[T ]\d{2}:\d{2}[\d:.]*(?:Z|[+-][\d:]+)?$/;
/** A date as a spreadsheet saves it, with any time after it. */
const NUMERIC_DATE = /^(\d{1,4})([./-]) ?(\d{1,2})\2 ?(\d{1,4})(?!\d)/;
const MONTH_COUNT = 12;

/** Returns the timestamp of an exported date, or null when `value` is malformed or ambiguous. */
export function parseSavedDate(value: string): number | null {
    const unixTime = UNIX_TIME.exec(value);
    if (unixTime) {
        return Number(unixTime[1]) * 1000 + Number(unixTime[2] ?? 0);
    }
    const date = ISO_DATE_TIME.test(value) ? parseISO(value) : parseNumericDate(value);
    return date !== null && date.getTime() > 0 ? date.getTime() : null;
}

function parseNumericDate(value: string): Date | null {
    const match = NUMERIC_DATE.exec(value);
    if (!match) {
        return null;
    }
    const [first, second, third] = [Number(match[1]), Number(match[3]), Number(match[4])];
    if (match[1]?.length === 4) {
        return createLocalDate(first, second, third);
    }
    if (match[2] === "." || first > MONTH_COUNT || first === second) {
        return createLocalDate(third, second, first);
    }
    return second > MONTH_COUNT ? createLocalDate(third, first, second) : null;
}

function createLocalDate(year: number, month: number, day: number): Date | null {
    return isExists(year, month - 1, day) ? new Date(year, month - 1, day) : null;
}
