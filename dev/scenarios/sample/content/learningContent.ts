import type { SampleContent } from "@dev/scenarios/sample/sampleTypes";

export const LEARNING_CONTENT: SampleContent = {
    lang: "en",
    texts: [
        {
            articleId: "planned-forgetting",
            title: "The case for forgetting on a schedule",
            blocks: [
                "Cramming works, for about two days. That is long enough to pass a test, and it is the reason the habit survives.",
                "## What the timetable changes",
                "The classic experiment is simple. Two groups get the same word list and the same total time, and only the calendar differs.",
                {
                    text: "Students who split an hour across four days recall far more a month later than those who study in one block. Spaced repetition times each review for the moment a word starts to slip.",
                    concepts: ["Spaced repetition"],
                },
                "They also feel less sure of themselves, and that doubt is the useful part.",
                {
                    text: "Each time a word has to be dug up rather than read off, the trace gets stronger. Psychologists call this retrieval practice.",
                    concepts: ["Retrieval practice"],
                },
                "## A shoebox is enough",
                {
                    text: "Every review flattens the forgetting curve, so the next gap can be longer.",
                    concepts: ["Forgetting curve"],
                },
                "The exact way you space your reviews before an exam matters less than people think. Doubling the interval is good enough, and a shoebox with five dividers will keep track of it for you.",
            ],
            points: [
                "Split study beats one long block.",
                "Effortful recall strengthens memory.",
                "Doubling the interval is a good enough schedule.",
            ],
            tags: ["Learning", "Memory"],
        },
        {
            articleId: "classroom-spacing",
            title: "Distributed practice in the classroom",
            blocks: [
                "Most courses teach a topic for two weeks, test it and never return to it. This handout describes three changes that cost no extra lesson time.",
                "## What the research shows",
                {
                    text: "Distributed practice, or spaced repetition, beats the same time spent in one sitting. The advantage has been found in every age group, from preschool to retirement.",
                    concepts: ["Spaced repetition"],
                },
                "The best gap depends on how long the material has to last. For a test next week, a day or two is enough; for one next year, wait about a month.",
                "## Three changes",
                "1. Open each lesson with five questions: two from last week and three from last term.",
                "2. Set homework a week after the lesson that it belongs to.",
                "3. Make every test cumulative, and say so on the first day.",
                {
                    text: "A short ungraded quiz is retrieval practice, and a week later it outperforms rereading. Give the answers straight afterwards, so that errors are not rehearsed.",
                    concepts: ["Retrieval practice"],
                },
                "Expect complaints at first. Pupils judge a method by how fluent it feels, and these methods feel slow.",
            ],
            points: [
                "Spacing helps at every age and needs no extra lesson time.",
                "The longer material has to last, the longer the gap should be.",
                "Opening quizzes, delayed homework and cumulative tests build spacing in.",
            ],
            tags: ["Learning", "Teaching"],
        },
        {
            articleId: "ebbinghaus",
            title: "The man who memorized nonsense",
            blocks: [
                "Hermann Ebbinghaus had no laboratory and no volunteers, so he experimented on himself. He made up some 2,300 meaningless syllables, read lists of them aloud to the ticking of a watch, and counted the repetitions until he had each list by heart.",
                "Then he waited, learned the list again, and measured how much work he saved the second time.",
                {
                    text: "The forgetting curve that he published in 1885 drops steeply and then levels off. About two thirds of the saving was gone after one day, yet a fifth was still there after a month.",
                    concepts: ["Forgetting curve"],
                },
                "> Psychology has a long past, but only a short history.",
                "He wrote that line himself, and his own part of the history has held up well. When two researchers in Amsterdam repeated the experiment for a paper in 2015, they drew almost the same curve.",
            ],
            points: [
                "Ebbinghaus measured memory by how much faster he relearned a list.",
                "Most of the loss came in the first day.",
                "A replication published in 2015 found nearly the same curve.",
            ],
            tags: ["Memory", "History"],
        },
        {
            articleId: "whiteboard",
            title: "Whiteboard, study group",
            blocks: [
                "Plan for the March exam",
                { text: "Spaced repetition: review, sleep, review again.", concepts: ["Spaced repetition"] },
                { text: "Retrieval practice: close the book before you answer.", concepts: ["Retrieval practice"] },
                "Gaps of 1, 2, 4, 8 and 16 days.",
                "Missed cards go back to box one.",
                "Thursdays at six, room 214.",
            ],
            points: [
                "Review, sleep, then review again with the book closed.",
                "Double the gap each time, and restart missed cards.",
                "The group meets on Thursdays at six.",
            ],
            tags: ["Learning"],
        },
    ],
    concepts: [
        {
            title: "Spaced repetition",
            aliases: ["distributed practice"],
            relatedTitles: ["Forgetting curve", "Memory consolidation"],
            summary:
                "Spaced repetition schedules each review at a growing interval, to meet the forgetting curve just as it falls. It works best when every review is retrieval practice, and when a night of memory consolidation lies between sessions. It feels slower than cramming, which is why learners tend to underrate it.",
            keyPoints: [
                {
                    text: "Reviews spread over days are remembered longer than the same time spent in one sitting.",
                    articleIds: ["planned-forgetting", "classroom-spacing"],
                },
                {
                    text: "The best moment to review is just before you would forget.",
                    articleIds: ["planned-forgetting"],
                },
                { text: "Sleep between sessions does part of the work.", articleIds: ["naps", "whiteboard"] },
                { text: "The advantage holds at every age.", articleIds: ["classroom-spacing"] },
            ],
        },
        {
            title: "Retrieval practice",
            summary:
                "Retrieval practice means recalling something instead of looking at it again. The effort is what strengthens the memory, which makes it the natural partner of spaced repetition: the gap supplies the difficulty.",
            keyPoints: [
                {
                    text: "Recalling an answer strengthens memory more than rereading it.",
                    articleIds: ["planned-forgetting", "classroom-spacing"],
                },
                {
                    text: "A short quiz with the book closed is all that it takes.",
                    articleIds: ["classroom-spacing", "whiteboard"],
                },
                {
                    text: "Check the answer at once, so that a mistake is not learned too.",
                    articleIds: ["classroom-spacing"],
                },
            ],
        },
        {
            title: "Forgetting curve",
            summary:
                "The forgetting curve describes how a memory fades when it is left alone: quickly at first, then more and more slowly. Spaced repetition is a way of timing reviews against it.",
            keyPoints: [
                { text: "Most of what is lost goes in the first day.", articleIds: ["ebbinghaus"] },
                {
                    text: "The curve levels off by itself, and each review flattens it further.",
                    articleIds: ["ebbinghaus", "planned-forgetting"],
                },
                { text: "It was first published in 1885.", articleIds: ["ebbinghaus"] },
            ],
        },
    ],
};
