export type SampleChat = {
    title: string;
    question: string;
    ageDays: number;
    /** A segment without an `articleId` is general knowledge. */
    segments: { text: string; articleId: string | null }[];
};

export const EXAM_CHAT: SampleChat = {
    title: "Studying for March",
    question: "How should I space reviews and sleep before an exam in March?",
    ageDays: 0,
    segments: [
        {
            text: "Split your time across several days, and double the gap after each review.",
            articleId: "planned-forgetting",
        },
        { text: "Leave a night’s sleep between the first two sessions.", articleId: "naps" },
        { text: "A timed practice exam in the final week also helps with nerves.", articleId: null },
    ],
};

/** Oldest first. */
export const SAMPLE_CHATS: SampleChat[] = [
    {
        title: "Slow dough in winter",
        question: "Why does my dough take so long in a cool kitchen?",
        ageDays: 6,
        segments: [
            {
                text: "Temperature sets the pace of fermentation, so a cool kitchen can double the time. Watch the dough, not the clock.",
                articleId: "starter",
            },
        ],
    },
    {
        title: "Is the house ready for a heat pump?",
        question: "Are our radiators big enough for a heat pump?",
        ageDays: 1,
        segments: [
            {
                text: "Nearly. In your week at 50 °C, only the back bedroom stayed too cold.",
                articleId: "radiator-test",
            },
            {
                text: "The installer would insulate the loft first, so that a smaller unit will do.",
                articleId: "walk-home",
            },
        ],
    },
    EXAM_CHAT,
];
