import type { SampleContent } from "@dev/scenarios/sample/sampleTypes";

export const SLEEP_CONTENT: SampleContent = {
    lang: "en",
    texts: [
        {
            articleId: "sleep-and-memory",
            title: "Why a night’s sleep decides what you remember",
            blocks: [
                "A day leaves behind far more than a brain can keep. The sorting happens later, with the lights off.",
                "## The night shift",
                "New experiences are first held by the hippocampus, which learns quickly and is easily overwritten. The cortex learns slowly and keeps things for years.",
                {
                    text: "During deep sleep, the hippocampus replays the day to the cortex, over and over. This handover is called memory consolidation.",
                    concepts: ["Memory consolidation", "Deep sleep"],
                },
                "The replay was first observed in rats. Cells that had fired together while an animal explored a maze fired together again as it slept.",
                "## What a short night costs",
                "The early hours of the night hold most of the slow waves, and the late hours most of the dreaming. Cut either end, and you lose more of one kind than the clock suggests.",
                {
                    text: "A weekend lie-in does not fully repay the debt, and it pushes the circadian rhythm later. A fixed waking time does more good.",
                    concepts: ["Circadian rhythm"],
                },
                "So the hour before an exam is worth less than the night before it. If you have to choose between one more chapter and going to bed, go to bed.",
            ],
            points: [
                "The brain replays the day during deep sleep and moves it to lasting storage.",
                "Both ends of the night matter, for different kinds of sleep.",
                "A regular waking time helps more than catching up at the weekend.",
            ],
            tags: ["Sleep", "Memory"],
        },
        {
            articleId: "naps",
            title: "Naps and new words",
            blocks: [
                "In a French study, forty adults learned Swahili words in two sessions twelve hours apart. Half of them slept in between.",
                {
                    text: "A night between two sessions halved the practice needed to relearn the list. Spaced repetition works best with sleep in the gap.",
                    concepts: ["Spaced repetition"],
                },
                "Six months later, the sleepers still remembered more.",
                {
                    text: "Even an afternoon nap helps memory consolidation, above all for facts learned just before it.",
                    concepts: ["Memory consolidation"],
                },
                {
                    text: "After about half an hour a nap sinks into deep sleep, and waking from that leaves you groggy.",
                    concepts: ["Deep sleep"],
                },
                "Keep it to twenty minutes if you need to be sharp straight afterwards.",
            ],
            points: [
                "Sleeping between two sessions halved the relearning.",
                "The benefit was still there six months later.",
                "A twenty-minute nap avoids grogginess.",
            ],
            tags: ["Sleep", "Learning"],
        },
        {
            articleId: "morning-light",
            title: "Ten minutes of morning light",
            blocks: [
                "Left in dim light without a watch, most people drift a little later every day. The inner clock runs slightly longer than 24 hours, and something has to set it.",
                {
                    text: "Light sets the circadian rhythm: in the morning it moves the body clock earlier, and late in the evening it moves it later.",
                    concepts: ["Circadian rhythm"],
                },
                "Eyes adapt so well that we hardly notice how dark it is indoors.",
                "| Where | Typical brightness |",
                "| Living room | 150 lux |",
                "| Office | 500 lux |",
                "| Overcast sky | 2,000 lux or more |",
                "| Direct sun | Up to 100,000 lux |",
                {
                    text: "Most deep sleep comes in the first half of the night, and late caffeine reduces it.",
                    concepts: ["Deep sleep"],
                },
                "The cheapest fix is therefore to take the first coffee outside, and to have the last one before lunch.",
            ],
            points: [
                "The body clock runs a little slow and is reset by light.",
                "Even a gray sky is far brighter than a lit room.",
                "Get daylight early, and keep caffeine to the morning.",
            ],
            tags: ["Sleep", "Health"],
        },
    ],
    concepts: [
        {
            title: "Memory consolidation",
            summary:
                "Memory consolidation turns a fragile new memory into a lasting one. Much of it happens in deep sleep, which is one reason that spaced repetition works better across nights than within a day.",
            keyPoints: [
                {
                    text: "Sleep secures what was learned before it, and even a nap helps.",
                    articleIds: ["sleep-and-memory", "naps"],
                },
                {
                    text: "The hippocampus replays the day to the cortex, over and over.",
                    articleIds: ["sleep-and-memory"],
                },
            ],
        },
        {
            title: "Deep sleep",
            aliases: ["slow-wave sleep"],
            summary:
                "Deep sleep is the stage of slow brain waves, and the hardest to wake from. It does much of the work of memory consolidation, and a steady circadian rhythm protects it.",
            keyPoints: [
                {
                    text: "The brain uses it to replay the day and store what is worth keeping.",
                    articleIds: ["sleep-and-memory"],
                },
                {
                    text: "It comes early: in the first half of the night, or half an hour into a nap.",
                    articleIds: ["morning-light", "naps"],
                },
                { text: "Late caffeine reduces it.", articleIds: ["morning-light"] },
            ],
        },
        {
            title: "Circadian rhythm",
            aliases: ["body clock"],
            summary:
                "The circadian rhythm is the body’s daily cycle of alertness and rest. It drifts unless light resets it, and regular hours make deep sleep easier to come by.",
            keyPoints: [
                {
                    text: "Morning light moves the body clock earlier, while late light and lie-ins move it later.",
                    articleIds: ["morning-light", "sleep-and-memory"],
                },
                {
                    text: "A fixed waking time does more than catching up at the weekend.",
                    articleIds: ["sleep-and-memory"],
                },
            ],
        },
    ],
};
