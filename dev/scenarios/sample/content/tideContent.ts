import type { SampleContent } from "@dev/scenarios/sample/sampleTypes";

export const TIDE_CONTENT: SampleContent = {
    lang: "en",
    texts: [
        {
            articleId: "two-tides",
            title: "Why the tide comes in twice a day",
            blocks: [
                "The Moon pulls hardest on the side of the Earth that faces it, and least on the far side. The sea swells at both ends, so most coasts see two high tides a day.",
                {
                    text: "At new moon and full moon, the Sun and the Moon line up and make a spring tide. It returns about every two weeks.",
                    concepts: ["Spring tide"],
                },
                {
                    text: "The shape of the coast decides the tidal range. It reaches six meters in the Ariake Sea, but only a few tens of centimeters on the Sea of Japan.",
                    concepts: ["Tidal range"],
                },
                "High water comes about fifty minutes later each day, so check the tide table before you go digging for clams.",
            ],
            points: [
                "The Moon raises the sea on two sides of the Earth.",
                "Tides are strongest around new moon and full moon.",
                "High water comes about fifty minutes later each day.",
            ],
            tags: ["Sea"],
        },
        {
            articleId: "sihwa",
            title: "The sea wall that became a power station",
            blocks: [
                "When a sea wall closed off Lake Sihwa in 1994, the trapped water soon turned foul. The remedy was to let the sea back in, and since 2011 it has come in through ten turbines.",
                {
                    text: "A tidal power station needs a large tidal range, and Korea’s west coast has one.",
                    concepts: ["Tidal range"],
                },
                {
                    text: "Output peaks at every spring tide, and can be predicted years ahead.",
                    concepts: ["Spring tide"],
                },
                "At 254 megawatts, it opened as the largest plant of its kind. The water is cleaner, and the migrating birds have returned.",
            ],
            points: [
                "Lake Sihwa was reopened to the sea to clean its water.",
                "Ten turbines generate up to 254 megawatts.",
                "Tidal power can be predicted years ahead.",
            ],
            tags: ["Sea", "Energy"],
        },
        {
            articleId: "qiantang",
            title: "Waiting for the wave on the Qiantang River",
            blocks: [
                "You hear it before you see it. Then a white line appears across the river, and a wall of water runs upstream.",
                {
                    text: "Hangzhou Bay narrows like a funnel, which squeezes the tidal range to nearly nine meters.",
                    concepts: ["Tidal range"],
                },
                {
                    text: "The bore is highest during a spring tide, just after a new or full moon.",
                    concepts: ["Spring tide"],
                },
                "Crowds have gathered for it in the eighth lunar month for more than a thousand years. Watch from behind the barrier: the wave is faster than you are.",
            ],
            points: [
                "A funnel-shaped bay turns the tide into a wave.",
                "The bore is highest just after a new or full moon.",
                "People have come to watch it for over a thousand years.",
            ],
            tags: ["Sea"],
        },
    ],
    concepts: [
        {
            title: "Spring tide",
            summary:
                "A spring tide has nothing to do with the season. It is the part of the lunar month when the Sun and the Moon pull along one line, and the tidal range is at its largest.",
            keyPoints: [
                {
                    text: "Tides are strongest around new moon and full moon, when the Sun and the Moon line up.",
                    articleIds: ["two-tides", "qiantang"],
                },
                { text: "It returns about every two weeks.", articleIds: ["two-tides"] },
                { text: "Both tidal power and river bores peak with it.", articleIds: ["sihwa", "qiantang"] },
            ],
        },
        {
            title: "Tidal range",
            summary:
                "Tidal range is the difference in height between high and low water. It varies from coast to coast, and is greatest everywhere at a spring tide.",
            keyPoints: [
                {
                    text: "The coast decides its size: a funnel-shaped bay can raise it to many meters.",
                    articleIds: ["two-tides", "qiantang"],
                },
                { text: "Tidal power pays only where it is large.", articleIds: ["sihwa"] },
            ],
        },
    ],
};
