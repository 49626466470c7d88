import type { SampleContent } from "@dev/scenarios/sample/sampleTypes";

export const ENERGY_CONTENT: SampleContent = {
    lang: "en",
    texts: [
        {
            articleId: "walk-home",
            title: "Walk home: notes on heat pumps",
            blocks: [
                "Okay, I just left the installer, and I want to get this down before I forget it.",
                {
                    text: "A heat pump doesn’t make heat, it moves it, like a fridge turned inside out. One unit of electricity gets you about three units of warmth.",
                    concepts: ["Heat pump"],
                },
                "She called that ratio the cup, and said to ask for the average over a whole winter, not the number in the brochure.",
                {
                    text: "What matters most is the flow temperature. The cooler the water in the radiators, the less the compressor has to work.",
                    concepts: ["Flow temperature"],
                },
                {
                    text: "She’d do the loft insulation first, because a house that loses less heat can use a smaller unit.",
                    concepts: ["Insulation"],
                },
                "So, two jobs for the weekend. Measure the radiators, and ask next door how loud theirs is at night.",
            ],
            points: [
                "A heat pump delivers about three units of heat for each unit of electricity.",
                "Ask for the COP over a whole winter, not the brochure figure.",
                "Insulate the loft first, then size the unit.",
            ],
            tags: ["Energy", "Home"],
        },
        {
            articleId: "cold-heat-pumps",
            title: "Heat pumps do fine in the cold. Ask Norway",
            blocks: [
                "The most common doubt about heat pumps is that they give up in winter. Yet the European countries with the most of them per household are Norway, Finland and Sweden.",
                "## There is heat in cold air",
                "The refrigerant in the outdoor coil boils far below freezing, so even a January night is warm enough to evaporate it. Compressing the vapor makes it hot enough to heat a house.",
                {
                    text: "In field studies, a heat pump still delivered about twice the energy it used at temperatures well below freezing. In mild weather, it delivers three or four times as much.",
                    concepts: ["Heat pump"],
                },
                "## Where installations go wrong",
                {
                    text: "Each degree less of flow temperature improves efficiency by roughly two percent. Larger radiators or underfloor pipes make that possible.",
                    concepts: ["Flow temperature"],
                },
                {
                    text: "Poor insulation does not rule out a heat pump, but it raises the bill, as it does with any boiler.",
                    concepts: ["Insulation"],
                },
                "Most disappointments come from a unit that is too large, or one that is switched on and off like a boiler. It does best when it is left to run gently all day.",
            ],
            points: [
                "Heat pumps are most common in some of Europe’s coldest countries.",
                "They stay about twice as efficient as electric heaters in hard frost.",
                "Correct sizing and cool radiator water matter more than the climate.",
            ],
            tags: ["Energy", "Home"],
        },
        {
            articleId: "storing-wind",
            title: "Where do you keep a windy night?",
            blocks: [
                "A power grid has no warehouse. Supply has to match demand every second, and the wind does not read the schedule.",
                {
                    text: "Most new grid storage is lithium batteries, which run for two to four hours. That is enough to carry the midday sun into the evening.",
                    concepts: ["Grid storage"],
                },
                "Pumped hydro lasts longer. It pushes water uphill when power is cheap, and gets back about three quarters of the energy on the way down. But it needs a mountain.",
                "The hard case is a still, gray fortnight in January, for which German has the word Dunkelflaute. No battery fleet comes close to covering it.",
                {
                    text: "Some surplus is best kept as warmth. A district heating network can turn a windy night into hot water for the next day.",
                    concepts: ["District heating"],
                },
            ],
            points: [
                "Batteries shift power by hours, not by weeks.",
                "Pumped hydro lasts longer but depends on geography.",
                "Surplus wind can also be stored as heat.",
            ],
            tags: ["Energy"],
        },
        {
            articleId: "radiator-test",
            title: "The 50-degree radiator test",
            blocks: [
                "Trying this before we ask for any quotes.",
                {
                    text: "To rehearse for a heat pump, turn the boiler’s flow temperature down to 50 °C for one cold week. If the house stays warm, the radiators are big enough.",
                    concepts: ["Flow temperature", "Heat pump"],
                },
                "## Results",
                "- Kitchen and living room: fine, 20 °C all week.",
                "- Bathroom: slow in the morning, fine by eight.",
                "- Back bedroom: never got above 17 °C.",
                "So one radiator needs replacing, not nine. We also used a little less gas, so the dial stays where it is.",
            ],
            points: [
                "A week at 50 °C shows whether the radiators are large enough.",
                "Only the back bedroom stayed too cold.",
                "The lower setting also saved some gas.",
            ],
            tags: ["Home", "Energy"],
        },
    ],
    concepts: [
        {
            title: "Heat pump",
            relatedTitles: ["District heating"],
            summary:
                "A heat pump draws warmth from air, ground or water and lifts it to a useful temperature. The smaller the lift, the better it does, so a low flow temperature and good insulation matter more than the climate. The largest ones feed district heating.",
            keyPoints: [
                {
                    text: "It moves heat instead of making it, so it delivers about three times the energy it uses.",
                    articleIds: ["walk-home", "cold-heat-pumps"],
                },
                {
                    text: "Well below freezing, it still delivers about twice what it uses.",
                    articleIds: ["cold-heat-pumps"],
                },
                {
                    text: "A cold week with the boiler at 50 °C shows whether a house is ready for one.",
                    articleIds: ["radiator-test"],
                },
                {
                    text: "Large ones heat whole neighborhoods from sewage or seawater.",
                    articleIds: ["district-heating"],
                },
            ],
        },
        {
            title: "Flow temperature",
            summary:
                "Flow temperature is how hot the water is when it leaves for the radiators. It is the main lever on the running cost of a heat pump, and insulation lets you turn it down.",
            keyPoints: [
                {
                    text: "Cooler radiator water means less work: roughly two percent for each degree.",
                    articleIds: ["walk-home", "cold-heat-pumps"],
                },
                {
                    text: "Larger radiators allow a lower setting, and a week at 50 °C tests the ones you have.",
                    articleIds: ["cold-heat-pumps", "radiator-test"],
                },
            ],
        },
        {
            title: "Insulation",
            summary:
                "Insulation slows the loss of heat through roofs, walls and floors. It pays with any kind of heating, and it lets a heat pump run at a lower flow temperature.",
            keyPoints: [
                {
                    text: "A house that loses less heat needs a smaller unit and has a smaller bill.",
                    articleIds: ["walk-home", "cold-heat-pumps"],
                },
                { text: "It helps a heat pump, but is not a precondition for one.", articleIds: ["cold-heat-pumps"] },
            ],
        },
        {
            title: "Grid storage",
            summary:
                "Grid storage moves energy from the hours when it is plentiful to the hours when it is needed. No one technology covers every span, and district heating offers a cheap store for whatever will end up as heat.",
            keyPoints: [
                {
                    text: "Batteries cover hours; seasons need something else.",
                    articleIds: ["storing-wind", "district-heating"],
                },
                { text: "A pit of hot water can hold summer heat until winter.", articleIds: ["district-heating"] },
            ],
        },
    ],
};
