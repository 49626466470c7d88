export const REGULAR_PHONE = { width: 390, height: 844, insets: { top: 48, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

export type Variant = { name: string; colorScheme: "light" | "dark" } & typeof REGULAR_PHONE;

/** Consecutive variants differ in one property, so each costs one render. */
const VARIANTS: Variant[] = [
    { name: "390-light", colorScheme: "light", ...REGULAR_PHONE },
    { name: "390-dark", colorScheme: "dark", ...REGULAR_PHONE },
    { name: "320-dark", colorScheme: "dark", ...SMALL_PHONE },
    { name: "320-light", colorScheme: "light", ...SMALL_PHONE },
];

/** Returns the variants whose name contains the environment variable `VARIANT`. */
export function listSelectedVariants(): Variant[] {
    const nameFilter = process.env.VARIANT ?? "";
    const variants = VARIANTS.filter(({ name }) => name.includes(nameFilter));
    if (variants.length === 0) {
        throw new Error(
            `VARIANT must be part of ${VARIANTS.map(({ name }) => name).join(", ")}, received "${nameFilter}"`,
        );
    }
    return variants;
}
