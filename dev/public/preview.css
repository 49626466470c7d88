html,
body,
#root {
    height: 100%;
    margin: 0;
}

body {
    overflow: hidden;
    color-scheme: light dark;
    background: light-dark(#e9e3d5, #0a0d11);
}

#root {
    display: flex;
}

#build-notice {
    margin: auto;
    padding: 40px;
    text-align: center;
    font:
        18px Georgia,
        serif;
    color: light-dark(#474f5e, #c2bfb6);
}

/* A phone has no focus ring in a text field or around a sheet, and its scroll bars take no width. */
[tabindex="-1"]:focus,
input:focus,
textarea:focus {
    outline: none;
}

* {
    scrollbar-width: none;
}

/* Tailwind's compiled base styles make an empty field light gray, which axe takes for the placeholder's color. */
:placeholder-shown {
    color: var(--placeholderTextColor) !important;
}

/* Only the list itself keeps its position on a phone, so the browser's scroll anchoring must not help it. */
* {
    overflow-anchor: none;
}

/* iOS truncates a long placeholder with an ellipsis. */
input {
    text-overflow: ellipsis;
}

/* A native multiline text input grows with its content. */
textarea {
    field-sizing: content;
}

/*
 * react-native-web appends each modal to the body, so modals get the same box as the app. The transform makes that
 * box the containing block of fixed descendants, which keeps sheets and toasts inside it.
 */
@media (min-width: 560px) {
    #app-frame,
    body > div:not(#root):has([aria-modal]) {
        position: fixed;
        inset: 0;
        width: 390px;
        height: min(844px, 100vh - 32px);
        margin: auto;
        overflow: clip;
        border-radius: 24px;
        transform: translateX(0);
    }

    #app-frame {
        box-shadow:
            0 0 0 1px light-dark(#1c243020, #2c3440),
            0 18px 50px #12161c30;
    }
}

/* react-native-web draws a Material switch with a teal thumb. These rules give it the shape of the iOS one. */
div:has(> input[role="switch"]) {
    width: 51px !important;
    height: 31px !important;
}

div:has(> input[role="switch"]:disabled) {
    opacity: 0.5;
}

div:has(> input[role="switch"]) > div:nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
}

div:has(> input[role="switch"]) > div:nth-child(2) {
    top: 2px;
    left: 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background-color: white !important;
}

div:has(> input[role="switch"]:checked) > div:nth-child(2) {
    left: 22px;
}

/* A covered screen keeps its layout, as in the native stack. FlashList would measure its rows as 0 points high. */
#root [aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
}

/* React Native Web ignores the inline "box-none" of the toast library's two wrappers, which would block the tab bar. */
div:has(> [data-testid="toast-container"], > div > [data-testid="toast-container"]) {
    pointer-events: none;
}

/* react-native-web ignores an inline pointerEvents of "box-none", so the toast's wrappers would block the tab bar. */
#app-frame [style*="position: fixed"]:has([role="alert"]) {
    pointer-events: none;
}
