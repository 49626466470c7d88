import type { SampleContent } from "@dev/scenarios/sample/sampleTypes";

export const CITY_CONTENT: SampleContent = {
    lang: "en",
    texts: [
        {
            articleId: "street-trees",
            title: "The cheapest air conditioner is a plane tree",
            blocks: [
                "Walk from a car park into an old avenue on a July afternoon, and you cross into another climate.",
                {
                    text: "Asphalt and brick soak up the sun and release it after dark. This urban heat island can keep a city several degrees warmer than the fields around it.",
                    concepts: ["Urban heat island"],
                },
                {
                    text: "Street trees cool twice over, by casting shade and by evaporating water. A shaded pavement can be more than 10 °C cooler than a sunlit one.",
                    concepts: ["Street trees"],
                },
                "## Planting is the easy part",
                "A sapling gives almost no shade. The benefit arrives with the crown, twenty or thirty years later, and many city trees die before then in a cubic meter of compacted rubble.",
                "Foresters therefore give dull advice: leave room for the roots, water for the first three summers, and above all keep the old trees that you already have.",
            ],
            points: [
                "Cities stay hot at night because their surfaces store the sun.",
                "Trees cool through both shade and evaporation.",
                "Keeping mature trees does more than planting new ones.",
            ],
            tags: ["Cities", "Climate"],
        },
        {
            articleId: "superblocks",
            title: "What Barcelona did with its crossroads",
            blocks: [
                "The idea fits on a napkin. Take nine city blocks, send through traffic around the outside, and let the cars inside move at little more than walking pace.",
                "Barcelona calls this a superblock. Residents and deliveries still get in, but no shortcut leads through.",
                {
                    text: "Where the parking lanes used to be, there is finally enough soil for street trees to grow large.",
                    concepts: ["Street trees"],
                },
                {
                    text: "Less asphalt and more shade also soften the urban heat island, which is hardest on older neighbors.",
                    concepts: ["Urban heat island"],
                },
                "The one that opened in Poblenou in 2016 began with paint, planters and protests. Later ones began with meetings, and went more smoothly.",
            ],
            points: [
                "A superblock sends through traffic around a group of nine blocks.",
                "Freed road space becomes soil, shade and seating.",
                "Consulting residents first made later projects easier.",
            ],
            tags: ["Cities", "Climate"],
        },
        {
            articleId: "district-heating",
            title: "District heating: a briefing for the town council",
            blocks: [
                "## How it works",
                {
                    text: "District heating pipes hot water from a few large sources to many buildings. In Copenhagen, it meets about 98 percent of the demand for heat.",
                    concepts: ["District heating"],
                },
                "The pipes outlast the plant, so a network that was built for coal can change its source without anyone entering a home.",
                "## Sources and storage",
                {
                    text: "A large heat pump can warm whole neighborhoods from treated sewage or seawater, as Stockholm has done since the 1980s.",
                    concepts: ["Heat pump"],
                },
                {
                    text: "Hot water is far cheaper to keep than electricity, which makes it a useful form of grid storage. Danish towns hold summer heat until winter in covered pits.",
                    concepts: ["Grid storage"],
                },
                "## Where it pays",
                "Digging is the main cost, so a network needs dense streets and many connections. Detached houses are usually better served one by one.",
            ],
            points: [
                "One network can change its heat source without work in any home.",
                "Large heat pumps and hot-water pits supply and store the heat.",
                "It pays only where buildings stand close together.",
            ],
            tags: ["Cities", "Energy"],
        },
    ],
    concepts: [
        {
            title: "Urban heat island",
            summary:
                "An urban heat island is the pocket of extra warmth that a city makes for itself. It is strongest at night, and street trees are among the cheapest remedies.",
            keyPoints: [
                {
                    text: "Asphalt stores the day’s sun, so streets with less of it stay cooler.",
                    articleIds: ["street-trees", "superblocks"],
                },
                {
                    text: "A city can stay several degrees warmer than the land around it.",
                    articleIds: ["street-trees"],
                },
                { text: "Older residents suffer most.", articleIds: ["superblocks"] },
            ],
        },
        {
            title: "Street trees",
            summary:
                "Street trees are slow infrastructure: their value comes with a mature crown. Given room to root, they are a city’s best defense against the urban heat island.",
            keyPoints: [
                { text: "They cool a street twice, with shade and with evaporation.", articleIds: ["street-trees"] },
                { text: "Former parking lanes can give them the soil to grow large.", articleIds: ["superblocks"] },
            ],
        },
        {
            title: "District heating",
            summary:
                "District heating treats warmth as a utility, like water. Its source can be anything from waste heat to a large heat pump, and its tanks double as grid storage.",
            keyPoints: [
                {
                    text: "One network of hot water serves many buildings, and can soak up surplus wind power.",
                    articleIds: ["district-heating", "storing-wind"],
                },
                {
                    text: "It meets about 98 percent of Copenhagen’s demand for heat.",
                    articleIds: ["district-heating"],
                },
            ],
        },
    ],
};
