/** Returns the first item of each list, then the second item of each, and so on. */
export function interleaveLists<Item>(lists: Item[][]): Item[] {
    const maxLength = Math.max(0, ...lists.map((list) => list.length));
    return Array.from({ length: maxLength }).flatMap((_, index) =>
        lists.flatMap((list) => list.slice(index, index + 1)),
    );
}
