const MESSAGE = "Text that users see or hear must come from a translation key.";
const LETTER = "/[A-Za-z\\u00C0-\\u024F\\u3040-\\uD7AF]/";
const TEXT_PROP =
    "/^(aria-label|accessibilityHint|placeholder|alt|label|title|message|description|.+(Label|Title|Message))$/";

const untranslatedTextRestrictions = [
    `JSXText[value=${LETTER}]`,
    `:matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=${LETTER}]`,
    `:matches(JSXElement, JSXFragment) > JSXExpressionContainer > TemplateLiteral > TemplateElement[value.cooked=${LETTER}]`,
    `JSXAttribute[name.name=${TEXT_PROP}] > Literal[value=${LETTER}]`,
    `JSXAttribute[name.name=${TEXT_PROP}] > JSXExpressionContainer > Literal[value=${LETTER}]`,
].map((selector) => ({ selector, message: MESSAGE }));

module.exports = { untranslatedTextRestrictions };
