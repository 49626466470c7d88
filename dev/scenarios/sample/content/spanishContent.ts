import type { SampleContent } from "@dev/scenarios/sample/sampleTypes";

export const SPANISH_CONTENT: SampleContent = {
    lang: "es",
    texts: [
        {
            articleId: "superblocks",
            title: "Lo que Barcelona hizo con sus cruces",
            blocks: [
                "La idea cabe en una servilleta. Se toman nueve manzanas, se desvía el tráfico de paso por el perímetro y, dentro, los coches circulan poco más rápido que un peatón.",
                "Barcelona lo llama supermanzana. Los vecinos y el reparto siguen entrando, pero ya no hay atajos.",
                "Donde antes se aparcaba, por fin hay tierra suficiente para que los árboles de la calle crezcan de verdad.",
                "Menos asfalto y más sombra suavizan además la isla de calor urbana, que castiga sobre todo a los vecinos mayores.",
                "La que se estrenó en el Poblenou en 2016 empezó con pintura, macetas y protestas. Las siguientes empezaron con reuniones, y fueron mejor.",
            ],
        },
        {
            articleId: "two-tides",
            title: "Por qué la marea sube dos veces al día",
            blocks: [
                "La Luna atrae con más fuerza el lado de la Tierra que la mira, y con menos el opuesto. El mar se abomba en ambos extremos, así que casi todas las costas tienen dos pleamares al día.",
                {
                    text: "Con luna nueva y luna llena, el Sol y la Luna se alinean y producen una marea viva. Se repite más o menos cada dos semanas.",
                    concepts: ["Marea viva"],
                },
                {
                    text: "La forma de la costa decide la amplitud de marea. Alcanza seis metros en el mar de Ariake, pero solo unos decímetros en el mar del Japón.",
                    concepts: ["Amplitud de marea"],
                },
                "La pleamar se retrasa unos cincuenta minutos cada día, así que consulta la tabla de mareas antes de salir a por almejas.",
            ],
            points: [
                "La Luna eleva el mar en dos lados de la Tierra.",
                "Las mareas son más fuertes con luna nueva y luna llena.",
                "La pleamar se retrasa unos cincuenta minutos al día.",
            ],
            tags: ["Mar"],
        },
        {
            articleId: "sihwa",
            title: "El dique que se convirtió en central eléctrica",
            blocks: [
                "Cuando un dique cerró el lago Sihwa en 1994, el agua estancada no tardó en pudrirse. El remedio fue dejar entrar de nuevo al mar, que desde 2011 pasa por diez turbinas.",
                {
                    text: "Una central mareomotriz necesita una gran amplitud de marea, y la costa oeste de Corea la tiene.",
                    concepts: ["Amplitud de marea"],
                },
                {
                    text: "La producción alcanza su máximo con cada marea viva y puede predecirse con años de antelación.",
                    concepts: ["Marea viva"],
                },
                "Con 254 megavatios, se inauguró como la mayor de su tipo. El agua está más limpia y las aves migratorias han vuelto.",
            ],
            points: [
                "El lago Sihwa se reabrió al mar para limpiar sus aguas.",
                "Diez turbinas generan hasta 254 megavatios.",
                "La energía de las mareas se predice con años de antelación.",
            ],
            tags: ["Mar", "Energía"],
        },
        {
            articleId: "qiantang",
            title: "A la espera de la ola en el río Qiantang",
            blocks: [
                "Se oye antes de verse. Luego aparece una línea blanca de orilla a orilla, y un muro de agua corre río arriba.",
                {
                    text: "La bahía de Hangzhou se estrecha como un embudo y eleva la amplitud de marea a casi nueve metros.",
                    concepts: ["Amplitud de marea"],
                },
                {
                    text: "La ola es más alta con marea viva, justo después de la luna nueva o la llena.",
                    concepts: ["Marea viva"],
                },
                "Hace más de mil años que la gente acude a verla en el octavo mes lunar. Mírala tras la barrera: la ola corre más que tú.",
            ],
            points: [
                "Una bahía en forma de embudo convierte la marea en una ola.",
                "La ola es más alta tras la luna nueva o la llena.",
                "Atrae espectadores desde hace más de mil años.",
            ],
            tags: ["Mar"],
        },
    ],
    concepts: [
        {
            title: "Marea viva",
            englishTitle: "Spring tide",
            summary:
                "La marea viva se produce cuando el Sol y la Luna tiran en una misma línea. Ocurre dos veces al mes, y entonces la amplitud de marea es máxima.",
            keyPoints: [
                {
                    text: "Las mareas son más fuertes con luna nueva y luna llena, cuando el Sol y la Luna se alinean.",
                    articleIds: ["two-tides", "qiantang"],
                },
                { text: "Se repite más o menos cada dos semanas.", articleIds: ["two-tides"] },
                {
                    text: "Con ella alcanzan su máximo las centrales mareomotrices y las olas que remontan los ríos.",
                    articleIds: ["sihwa", "qiantang"],
                },
            ],
        },
        {
            title: "Amplitud de marea",
            englishTitle: "Tidal range",
            summary:
                "La amplitud de marea es la diferencia de altura entre la pleamar y la bajamar. Cambia de una costa a otra, y en todas es mayor con marea viva.",
            keyPoints: [
                {
                    text: "La costa decide su tamaño: en una bahía con forma de embudo llega a varios metros.",
                    articleIds: ["two-tides", "qiantang"],
                },
                { text: "La energía mareomotriz solo compensa donde es grande.", articleIds: ["sihwa"] },
            ],
        },
    ],
};
