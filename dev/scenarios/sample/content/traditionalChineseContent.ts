import type { SampleContent } from "@dev/scenarios/sample/sampleTypes";

export const TRADITIONAL_CHINESE_CONTENT: SampleContent = {
    lang: "zh-Hant",
    texts: [
        {
            articleId: "two-tides",
            title: "潮水為什麼一天漲兩次",
            blocks: [
                "月球的引力在面向它的一側最強，在背對它的一側最弱。海水在兩端同時隆起，所以多數海岸每天有兩次滿潮。",
                { text: "每逢新月和滿月，太陽與月球連成一線，形成大潮。大潮大約每兩週出現一次。", concepts: ["大潮"] },
                {
                    text: "潮差的大小取決於海岸的形狀。有明海可達六公尺，日本海沿岸卻只有幾十公分。",
                    concepts: ["潮差"],
                },
                "滿潮每天延後約五十分鐘，出門挖蛤蜊之前最好先查潮汐表。",
            ],
            points: ["月球使地球兩側的海面同時升高。", "潮汐在新月和滿月前後最強。", "滿潮每天延後約五十分鐘。"],
            tags: ["海洋"],
        },
        {
            articleId: "sihwa",
            title: "變成發電廠的海堤",
            blocks: [
                "1994年，海堤封住了始華湖，湖水很快就發臭。解決的辦法是讓海水重新流入；從2011年起，海水經由十部水輪機進入湖中。",
                { text: "潮汐發電廠需要很大的潮差，韓國西海岸正好具備這個條件。", concepts: ["潮差"] },
                { text: "發電量在每次大潮時達到高峰，而且可以提前數年預測。", concepts: ["大潮"] },
                "電廠的裝置容量為254百萬瓦，啟用時是全球同類之最。如今湖水變清，候鳥也回來了。",
            ],
            points: [
                "始華湖為改善水質重新與大海連通。",
                "十部水輪機的裝置容量為254百萬瓦。",
                "潮汐發電可以提前數年預測。",
            ],
            tags: ["海洋", "能源"],
        },
        {
            articleId: "qiantang",
            title: "在錢塘江邊等潮來",
            blocks: [
                "未見其形，先聞其聲。隨後江面上橫出一條白線，一道水牆逆流而上。",
                { text: "杭州灣像喇叭一樣越收越窄，把潮差推高到近九公尺。", concepts: ["潮差"] },
                { text: "湧潮在新月或滿月剛過的大潮期間最高。", concepts: ["大潮"] },
                "農曆八月觀潮的習俗已延續一千多年。請站在護欄後面觀看：潮水比人跑得快。",
            ],
            points: ["喇叭形的海灣把潮水變成巨浪。", "湧潮在新月或滿月剛過時最高。", "觀潮的習俗已有一千多年。"],
            tags: ["海洋"],
        },
    ],
    concepts: [
        {
            title: "大潮",
            englishTitle: "Spring tide",
            summary: "大潮是太陽和月球的引潮力沿同一直線疊加的時期。它每月出現兩次，此時潮差最大。",
            keyPoints: [
                { text: "新月和滿月前後，太陽與月球連成一線，潮汐最強。", articleIds: ["two-tides", "qiantang"] },
                { text: "大約每兩週出現一次。", articleIds: ["two-tides"] },
                { text: "潮汐發電量和江上的湧潮都在這時達到高峰。", articleIds: ["sihwa", "qiantang"] },
            ],
        },
        {
            title: "潮差",
            englishTitle: "Tidal range",
            summary: "潮差是滿潮與乾潮之間的水位差。它因海岸而異，但各地都在大潮時最大。",
            keyPoints: [
                { text: "大小取決於海岸的形狀，喇叭形的海灣可達數公尺。", articleIds: ["two-tides", "qiantang"] },
                { text: "只有潮差大的地方才適合潮汐發電。", articleIds: ["sihwa"] },
            ],
        },
    ],
};
