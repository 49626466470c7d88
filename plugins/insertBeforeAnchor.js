/** Inserts `code` once into `sourceFile`, before `anchor`. Throws when Expo's template no longer has `anchor`. */
function insertBeforeAnchor(sourceFile, anchor, code) {
    if (!sourceFile.contents.includes(anchor)) {
        throw new Error(`"${sourceFile.path}" does not contain anchor "${anchor}"`);
    }
    if (!sourceFile.contents.includes(code)) {
        sourceFile.contents = sourceFile.contents.replace(anchor, code + anchor);
    }
}

module.exports = { insertBeforeAnchor };
