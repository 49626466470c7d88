import type { SampleContent } from "@dev/scenarios/sample/sampleTypes";

export const BREAD_CONTENT: SampleContent = {
    lang: "en",
    texts: [
        {
            articleId: "starter",
            title: "Who lives in your sourdough?",
            blocks: [
                "Stir flour into water, feed it for a week, and the jar fills with tenants. Most of them arrived on the grain.",
                {
                    text: "A sourdough starter is a partnership of wild yeasts and lactic acid bacteria. The yeasts raise the loaf, and the bacteria make the acid that keeps mold out.",
                    concepts: ["Sourdough starter"],
                },
                "Bakers like to boast about the age of theirs, but the flour and the feeding routine shape it more than its birthday does.",
                {
                    text: "Temperature sets the pace of fermentation. A dough that needs four hours in a warm kitchen can take twice as long in a cool one.",
                    concepts: ["Fermentation"],
                },
                "That is why recipes that go by the clock so often fail. Watch the dough instead.",
            ],
            points: [
                "Yeasts raise the bread, and bacteria sour and protect it.",
                "Flour and feeding matter more than a starter’s age.",
                "Temperature decides how long a dough needs.",
            ],
            tags: ["Baking"],
        },
        {
            articleId: "weekend-loaf",
            title: "The weekend loaf that finally worked",
            blocks: [
                "- 450 g bread flour and 50 g whole rye",
                "- 360 g water",
                "- 100 g starter",
                "- 10 g salt",
                {
                    text: "Feed the sourdough starter on Friday night, and use it once it has doubled.",
                    concepts: ["Sourdough starter"],
                },
                "Mix on Saturday morning, fold four times, and shape when the dough has grown by half.",
                {
                    text: "A night in the fridge slows the fermentation, deepens the flavor and makes the loaf easier to score.",
                    concepts: ["Fermentation"],
                },
                "Bake on Sunday in the iron pot at 240 °C, twenty minutes with the lid and twenty-five without. Wait an hour before cutting. Really.",
            ],
            points: [
                "Use the starter once it has doubled.",
                "Shape on Saturday, and chill the loaf overnight.",
                "Bake at 240 °C, first covered and then uncovered.",
            ],
            tags: ["Baking", "Home"],
        },
    ],
    concepts: [
        {
            title: "Sourdough starter",
            summary:
                "A sourdough starter is a living culture of flour and water that is kept going by regular feeding. It drives the fermentation that gives the bread its rise and its tang.",
            keyPoints: [
                {
                    text: "Wild yeasts raise the loaf, while bacteria sour it and keep mold out.",
                    articleIds: ["starter"],
                },
                { text: "It is ready to use when it has doubled after a feed.", articleIds: ["weekend-loaf"] },
            ],
        },
        {
            title: "Fermentation",
            summary:
                "In bread, fermentation is the work of the microbes in a sourdough starter, which turn the sugars of flour into gas and acid. The baker steers it with time and temperature.",
            keyPoints: [
                { text: "Warmth speeds it up and cold slows it down.", articleIds: ["starter", "weekend-loaf"] },
                { text: "A slow night in the fridge deepens the flavor.", articleIds: ["weekend-loaf"] },
            ],
        },
    ],
};
