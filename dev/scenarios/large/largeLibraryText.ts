function splitList(list: string): string[] {
    return list.split(",").map((item) => item.trim());
}

export const SUBJECTS = splitList(`
    Salt marsh, Peatland, Glacier, Kelp forest, Estuary, Sand dune, Oyster reef, Floodplain, Aquifer, Hedgerow, Orchard,
    Canal, Harbor, Lighthouse, Railway, Wind farm, Reservoir, Vineyard, Meadow, Woodland, Fishery, Footpath, Lagoon
`);

const ASPECTS = splitList(`
    restoration, ecology, history, mapping, economics, policy, monitoring, tourism, engineering, archaeology, ownership
`);

export const REGIONS = splitList(`
    Norway, Chile, Japan, Scotland, Portugal, Canada, Iceland, Denmark, Korea, Ireland, Estonia, Peru, Italy, Finland,
    Spain, Wales, Sweden, France, Greece, Poland, Mexico, Kenya, India, Brazil, Vietnam, Morocco, Croatia, Latvia,
    Alaska, Tasmania, Oregon, Brittany, Galicia, Cornwall, Sicily, Quebec, Patagonia, Hokkaido, Maine, Bavaria, Flanders
`);

const AGENTS = splitList(`
    Local volunteers, Two universities, Regional planners, Retired engineers, Field researchers, Farming families,
    Independent auditors
`);

const ACTIONS = splitList(`
    have documented, are still debating, have begun to measure, once underestimated, now publish reports on
`);

const FINDINGS = splitList(`
    the cost of winter storms, the return of nesting birds, the effect of warmer summers, the loss of traditional skills,
    the value of old survey maps, the movement of sediment, the pressure from new housing, the quality of the water,
    the role of public funding, the spread of invasive species, the benefit to nearby villages
`);

function selectItem(items: string[], index: number): string {
    return items[index % items.length] ?? "";
}

/** Returns a different title for every `index`. The list lengths are coprime, so their combinations form one cycle. */
export function createTopicTitle(index: number): string {
    const cycleCount = Math.floor(index / (SUBJECTS.length * ASPECTS.length * REGIONS.length));
    const title = `${selectItem(SUBJECTS, index)} ${selectItem(ASPECTS, index)} in ${selectItem(REGIONS, index)}`;
    return cycleCount === 0 ? title : `${title}, phase ${cycleCount + 1}`;
}

/** Returns a sentence that mentions `title`. */
export function createTopicSentence(title: string, seed: number): string {
    return `${title} cannot be understood without ${selectItem(FINDINGS, seed)}.`;
}

/** Returns three sentences that mention no concept. */
export function createFillerParagraph(seed: number): string {
    return [seed * 3, seed * 3 + 1, seed * 3 + 2]
        .map((index) => `${selectItem(AGENTS, index)} ${selectItem(ACTIONS, index)} ${selectItem(FINDINGS, index)}.`)
        .join(" ");
}
