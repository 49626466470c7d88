export const SAMPLE_CHAT = {
    title: "Studying for March",
    question: "How should I space my reviews and my sleep before an exam in March?",
    /** A segment without an `articleId` is general knowledge. */
    segments: [
        {
            text: "Split your time across several days, and double the gap after each review.",
            articleId: "planned-forgetting",
        },
        { text: "Leave a night’s sleep between the first two sessions.", articleId: "naps" },
        { text: "A timed practice exam in the final week also helps with pacing and nerves.", articleId: null },
    ],
};
