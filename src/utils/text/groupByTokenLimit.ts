/** Packs consecutive items into groups of at most `tokenLimit` tokens. A larger item forms a group of its own. */
export function groupByTokenLimit<Item>(
    items: Item[],
    tokenLimit: number,
    getTokenCount: (item: Item) => number,
): Item[][] {
    const groups: Item[][] = [];
    let groupTokenCount = 0;
    for (const item of items) {
        const tokenCount = getTokenCount(item);
        const lastGroup = groups.at(-1);
        if (lastGroup && groupTokenCount + tokenCount <= tokenLimit) {
            lastGroup.push(item);
            groupTokenCount += tokenCount;
        } else {
            groups.push([item]);
            groupTokenCount = tokenCount;
        }
    }
    return groups;
}
