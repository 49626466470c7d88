beforeAll(() => {
    // As on Hermes, so that the polyfill selects the plural forms.
    delete Intl.PluralRules;
});

test.each([
    ["en", "1 article"],
    ["es", "1 artículo"],
    ["zh-Hans", "1 篇文章"],
    ["zh-Hant", "1 篇文章"],
] as const)("a count of 1 in %s is %s", async (language, expectedText) => {
    const { createI18n } = await import("@/i18n/createI18n");

    expect(createI18n(language).t("tags.articleCount", { count: 1 })).toBe(expectedText);
});
