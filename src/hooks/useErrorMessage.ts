import { useTranslation } from "react-i18next";

import englishErrors from "@/i18n/locales/en/errors.json";
import type { ErrorDetails } from "@/models/errors";

/** A store error, a `CodedError`, or a stored `errorCode` with the values for its message. */
export type DisplayableError = { code?: string; details?: ErrorDetails };

/** Returns a function that gives the user-facing message of an error. An unknown code gets the generic message. */
export function useErrorMessage(): (error: DisplayableError) => string {
    const { t } = useTranslation();
    return ({ code, details }) => t(`errors.${hasMessage(code) ? code : "unexpected"}`, { replace: details ?? {} });
}

function hasMessage(code: string | undefined): code is keyof typeof englishErrors {
    return code !== undefined && Object.hasOwn(englishErrors, code);
}
