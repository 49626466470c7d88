/** The license of a font or a package that ships in the app. `license` is an SPDX expression. */
export type LicenseNotice = { name: string; license: string; text: string };
