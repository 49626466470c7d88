import type { SampleContent } from "@dev/scenarios/sample/sampleTypes";

export const SIMPLIFIED_CHINESE_CONTENT: SampleContent = {
    lang: "zh-Hans",
    texts: [
        {
            articleId: "two-tides",
            title: "潮水为什么一天涨两次",
            blocks: [
                "月球的引力在朝向它的一侧最强，在背向它的一侧最弱。海水在两端同时隆起，所以多数海岸每天有两次高潮。",
                { text: "每逢新月和满月，太阳与月球连成一线，形成大潮。大潮大约每两周出现一次。", concepts: ["大潮"] },
                { text: "潮差的大小取决于海岸的形状。有明海可达六米，日本海沿岸却只有几十厘米。", concepts: ["潮差"] },
                "高潮每天推迟约五十分钟，赶海之前最好先查一查潮汐表。",
            ],
            points: ["月球使地球两侧的海面同时升高。", "潮汐在新月和满月前后最强。", "高潮每天推迟约五十分钟。"],
            tags: ["海洋"],
        },
        {
            articleId: "sihwa",
            title: "变成发电站的海堤",
            blocks: [
                "1994年，海堤封住了始华湖，湖水很快变臭。解决的办法是让海水重新流入；从2011年起，海水经由十台水轮机进入湖中。",
                { text: "潮汐电站需要很大的潮差，韩国西海岸正好具备这个条件。", concepts: ["潮差"] },
                { text: "发电量在每次大潮时达到高峰，而且可以提前数年预测。", concepts: ["大潮"] },
                "电站装机254兆瓦，投产时为世界同类之最。如今湖水变清，候鸟也回来了。",
            ],
            points: [
                "始华湖为改善水质重新与大海连通。",
                "十台水轮机的装机容量为254兆瓦。",
                "潮汐发电可以提前数年预测。",
            ],
            tags: ["海洋", "能源"],
        },
        {
            articleId: "qiantang",
            title: "在钱塘江边等潮来",
            blocks: [
                "未见其形，先闻其声。随后江面上横出一条白线，一堵水墙逆流而上。",
                { text: "杭州湾像喇叭一样越收越窄，把潮差推高到近九米。", concepts: ["潮差"] },
                { text: "涌潮在新月或满月刚过的大潮期间最高。", concepts: ["大潮"] },
                "农历八月观潮的风俗已延续一千多年。请站在护栏后面观看：潮水比人跑得快。",
            ],
            points: ["喇叭形的海湾把潮水变成巨浪。", "涌潮在新月或满月刚过时最高。", "观潮的风俗已有一千多年。"],
            tags: ["海洋"],
        },
    ],
    concepts: [
        {
            title: "大潮",
            englishTitle: "Spring tide",
            summary: "大潮是太阳和月球的引潮力沿同一直线叠加的时期。它每月出现两次，此时潮差最大。",
            keyPoints: [
                { text: "新月和满月前后，太阳与月球连成一线，潮汐最强。", articleIds: ["two-tides", "qiantang"] },
                { text: "大约每两周出现一次。", articleIds: ["two-tides"] },
                { text: "潮汐发电量和江上的涌潮都在这时达到高峰。", articleIds: ["sihwa", "qiantang"] },
            ],
        },
        {
            title: "潮差",
            englishTitle: "Tidal range",
            summary: "潮差是高潮与低潮之间的水位差。它因海岸而异，但各地都在大潮时最大。",
            keyPoints: [
                { text: "大小取决于海岸的形状，喇叭形的海湾可达数米。", articleIds: ["two-tides", "qiantang"] },
                { text: "只有潮差大的地方才适合潮汐发电。", articleIds: ["sihwa"] },
            ],
        },
    ],
};
