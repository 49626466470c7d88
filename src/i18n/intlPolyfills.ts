// Hermes has no Intl.Locale, Intl.PluralRules or Intl.DisplayNames. Each polyfill depends on the ones before it.
import "@formatjs/intl-locale/polyfill.js";
// FormatJS's PluralRules does not match "zh-Hant" to its Chinese data, and applies another language's rules.
import "intl-pluralrules";
import "@formatjs/intl-displaynames/polyfill-force.js";
import "@formatjs/intl-displaynames/locale-data/de.js";
import "@formatjs/intl-displaynames/locale-data/en.js";
import "@formatjs/intl-displaynames/locale-data/es.js";
import "@formatjs/intl-displaynames/locale-data/ja.js";
import "@formatjs/intl-displaynames/locale-data/ko.js";
import "@formatjs/intl-displaynames/locale-data/zh-Hans.js";
import "@formatjs/intl-displaynames/locale-data/zh-Hant.js";
