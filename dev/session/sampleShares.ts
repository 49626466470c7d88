import type { SharedItem } from "@/models/shareInbox";

const PAGE_TITLE = "Why the defrost cycle is nothing to worry about";

const PAGE_PARAGRAPHS = [
    "On a damp morning just above freezing, a heat pump will sometimes stop and give off a cloud of steam. New owners often think that it has caught fire, but they are watching the defrost cycle.",
    "The outdoor coil of a heat pump runs colder than the air, so moisture freezes onto its fins. The defrost cycle reverses the flow of refrigerant for a few minutes and melts the frost.",
    "Frost forms fastest in humid weather near zero, because very cold air holds little water. The energy that the defrost cycle uses is already included in the seasonal efficiency figure.",
    "All that an owner has to do is give the meltwater somewhere to drain, away from the garden path.",
];

/** What "Simulate a share" delivers, in rotation. */
export const SAMPLE_SHARES: SharedItem[] = [
    {
        kind: "url",
        url: "https://gridweekly.example/defrost-cycle",
        title: PAGE_TITLE,
        html: `<html><head><title>${PAGE_TITLE}</title></head><body><article><p>${PAGE_PARAGRAPHS.join("</p><p>")}</p></article></body></html>`,
    },
    {
        kind: "text",
        text: "Green roofs slow the rain. A green roof holds much of a summer shower in its soil and releases it over hours, which spares the sewers. As that water evaporates, it also weakens the urban heat island.",
    },
];
