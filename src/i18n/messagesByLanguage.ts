import { messages as de } from "@/i18n/locales/de/messages";
import { messages as en } from "@/i18n/locales/en/messages";
import { messages as es } from "@/i18n/locales/es/messages";
import { messages as ja } from "@/i18n/locales/ja/messages";
import { messages as ko } from "@/i18n/locales/ko/messages";
import { messages as zhHans } from "@/i18n/locales/zh-Hans/messages";
import { messages as zhHant } from "@/i18n/locales/zh-Hant/messages";
import type { Language } from "@/models/language";

declare module "i18next" {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

export const MESSAGES_BY_LANGUAGE: Record<Language, object> = {
    ja,
    "zh-Hans": zhHans,
    "zh-Hant": zhHant,
    en,
    ko,
    es,
    de,
};
