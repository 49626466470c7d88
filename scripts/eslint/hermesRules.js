// Node and Chromium implement all of these APIs, so no test detects their absence on a phone.
const MESSAGE = "Hermes does not implement this API.";

const MISSING_GLOBALS = ["crypto", "DOMParser", "WebAssembly", "Iterator", "Buffer", "document", "localStorage"];

const MISSING_STATIC_MEMBERS = [
    ["Object", "groupBy"],
    ["Map", "groupBy"],
    ["Array", "fromAsync"],
    ["RegExp", "escape"],
    ["Intl", "Segmenter"],
    ["Intl", "RelativeTimeFormat"],
    ["Intl", "ListFormat"],
    ["Intl", "DurationFormat"],
];

const ITERATOR_HELPERS = "/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/";
const ITERATOR_METHODS = "/^(keys|values|entries|matchAll)$/";

const hermesRules = {
    "no-restricted-globals": [
        "error",
        ...MISSING_GLOBALS.map((name) => ({ name, message: MESSAGE })),
        { name: "__DEV__", message: "Development behavior belongs in dev/." },
    ],
    "no-restricted-properties": [
        "error",
        { property: "toSorted", message: MESSAGE },
        { property: "throwIfAborted", message: "React Native's AbortSignal lacks throwIfAborted and reason." },
        ...MISSING_STATIC_MEMBERS.map(([object, property]) => ({ object, property, message: MESSAGE })),
    ],
};

const hermesSyntaxRestrictions = [
    { selector: "Literal[regex.flags=/v/]", message: "Hermes does not implement the regular expression flag v." },
    {
        selector: "NewExpression[callee.name='RegExp'][arguments.1.value=/v/]",
        message: "Hermes does not implement the regular expression flag v.",
    },
    {
        selector:
            `CallExpression > MemberExpression.callee[property.name=${ITERATOR_HELPERS}]` +
            `[object.callee.property.name=${ITERATOR_METHODS}][object.callee.object.name!='Object']`,
        message: "Hermes does not implement iterator helpers. Spread the iterator into an array first.",
    },
];

module.exports = { hermesRules, hermesSyntaxRestrictions };
