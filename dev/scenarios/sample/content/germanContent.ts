import type { SampleContent } from "@dev/scenarios/sample/sampleTypes";

export const GERMAN_CONTENT: SampleContent = {
    lang: "de",
    texts: [
        {
            articleId: "planned-forgetting",
            title: "Ein Plädoyer für das Vergessen nach Plan",
            blocks: [
                "Pauken funktioniert, ungefähr zwei Tage lang. Das reicht für eine Prüfung, und deshalb hält sich die Gewohnheit.",
                "## Was der Zeitplan ändert",
                "Das klassische Experiment ist einfach. Zwei Gruppen bekommen dieselbe Wortliste und gleich viel Zeit, nur der Kalender ist ein anderer.",
                "Wer eine Stunde auf vier Tage verteilt, weiß einen Monat später weit mehr als jemand, der am Stück lernt. Verteiltes Wiederholen setzt genau dann an, wenn ein Wort zu entgleiten beginnt.",
                "Man fühlt sich dabei auch unsicherer, und gerade dieser Zweifel ist nützlich.",
                "Jedes Mal, wenn ein Wort hervorgekramt statt abgelesen wird, vertieft sich die Spur. In der Psychologie heißt das Abrufübung.",
                "## Ein Schuhkarton genügt",
                "Jede Wiederholung macht die Vergessenskurve flacher, sodass die nächste Pause länger sein darf.",
                "Wie genau man die Wiederholungen vor einer Prüfung verteilt, ist weniger wichtig, als viele denken. Den Abstand zu verdoppeln reicht aus, und ein Schuhkarton mit fünf Fächern behält den Überblick.",
            ],
        },
        {
            articleId: "two-tides",
            title: "Warum die Flut zweimal am Tag kommt",
            blocks: [
                "Der Mond zieht am stärksten an der Seite der Erde, die ihm zugewandt ist, und am schwächsten an der abgewandten. Das Meer wölbt sich an beiden Enden, und so haben die meisten Küsten zweimal täglich Hochwasser.",
                {
                    text: "Bei Neumond und Vollmond stehen Sonne und Mond in einer Linie und erzeugen eine Springtide. Sie kehrt etwa alle zwei Wochen wieder.",
                    concepts: ["Springtide"],
                },
                {
                    text: "Die Form der Küste bestimmt den Tidenhub. In der Ariake-See erreicht er sechs Meter, am Japanischen Meer nur wenige Dezimeter.",
                    concepts: ["Tidenhub"],
                },
                "Das Hochwasser kommt jeden Tag rund fünfzig Minuten später. Vor der Muschelsuche lohnt sich also ein Blick in den Gezeitenkalender.",
            ],
            points: [
                "Der Mond hebt das Meer auf zwei Seiten der Erde an.",
                "Um Neumond und Vollmond sind die Gezeiten am stärksten.",
                "Das Hochwasser kommt täglich rund fünfzig Minuten später.",
            ],
            tags: ["Meer"],
        },
        {
            articleId: "sihwa",
            title: "Der Damm, der zum Kraftwerk wurde",
            blocks: [
                "Als ein Damm 1994 den Sihwa-See abriegelte, kippte das eingeschlossene Wasser bald um. Die Lösung war, das Meer wieder hereinzulassen, und seit 2011 strömt es durch zehn Turbinen.",
                {
                    text: "Ein Gezeitenkraftwerk braucht einen großen Tidenhub, und Koreas Westküste hat ihn.",
                    concepts: ["Tidenhub"],
                },
                {
                    text: "Die Leistung ist bei jeder Springtide am höchsten und lässt sich auf Jahre vorhersagen.",
                    concepts: ["Springtide"],
                },
                "Mit 254 Megawatt ging es als größte Anlage seiner Art in Betrieb. Das Wasser ist sauberer, und die Zugvögel sind zurück.",
            ],
            points: [
                "Der Sihwa-See wurde wieder zum Meer geöffnet, um ihn zu reinigen.",
                "Zehn Turbinen liefern bis zu 254 Megawatt.",
                "Gezeitenstrom lässt sich auf Jahre vorhersagen.",
            ],
            tags: ["Meer", "Energie"],
        },
        {
            articleId: "qiantang",
            title: "Warten auf die Welle am Qiantang",
            blocks: [
                "Man hört sie, bevor man sie sieht. Dann zieht sich eine weiße Linie über den Fluss, und eine Wand aus Wasser läuft stromaufwärts.",
                {
                    text: "Die Bucht von Hangzhou verengt sich wie ein Trichter und treibt den Tidenhub auf fast neun Meter.",
                    concepts: ["Tidenhub"],
                },
                {
                    text: "Am höchsten ist die Welle bei Springtide, kurz nach Neumond oder Vollmond.",
                    concepts: ["Springtide"],
                },
                "Seit mehr als tausend Jahren kommen im achten Mondmonat die Schaulustigen. Bleib hinter der Absperrung: Die Welle ist schneller als du.",
            ],
            points: [
                "Eine trichterförmige Bucht macht aus der Flut eine Welle.",
                "Kurz nach Neumond oder Vollmond ist sie am höchsten.",
                "Seit über tausend Jahren zieht sie Schaulustige an.",
            ],
            tags: ["Meer"],
        },
    ],
    concepts: [
        {
            title: "Springtide",
            englishTitle: "Spring tide",
            summary:
                "Eine Springtide entsteht, wenn Sonne und Mond entlang einer Linie ziehen. Das geschieht zweimal im Monat, und der Tidenhub ist dann am größten.",
            keyPoints: [
                {
                    text: "Um Neumond und Vollmond, wenn Sonne und Mond in einer Linie stehen, sind die Gezeiten am stärksten.",
                    articleIds: ["two-tides", "qiantang"],
                },
                { text: "Sie kehrt etwa alle zwei Wochen wieder.", articleIds: ["two-tides"] },
                {
                    text: "Gezeitenkraftwerke und Flutwellen in Flüssen erreichen dann ihren Höchstwert.",
                    articleIds: ["sihwa", "qiantang"],
                },
            ],
        },
        {
            title: "Tidenhub",
            englishTitle: "Tidal range",
            summary:
                "Der Tidenhub ist der Höhenunterschied zwischen Hoch- und Niedrigwasser. Er ist an jeder Küste anders und überall bei Springtide am größten.",
            keyPoints: [
                {
                    text: "Die Küste bestimmt seine Größe: In einer trichterförmigen Bucht erreicht er viele Meter.",
                    articleIds: ["two-tides", "qiantang"],
                },
                { text: "Gezeitenkraft lohnt sich nur dort, wo er groß ist.", articleIds: ["sihwa"] },
            ],
        },
    ],
};
