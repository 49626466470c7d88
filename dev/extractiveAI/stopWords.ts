function createWordSet(words: string): Set<string> {
    return new Set(words.trim().split(/\s+/));
}

/** Words that are never part of a key phrase: function words, common verbs, and nouns too general to be a topic. */
export const STOP_WORDS = {
    en: createWordSet(`
        a about above according across after again against ago all almost along already also although always am amid
        among an and another any anyone anything are around as at away back be because been before behind being below
        between beyond both but by can cannot could despite did do does doing done down due during each earlier early
        either else enough even ever every everyone everything far few for from further had has have having he her here
        hers him himself his how however i if in including inside instead into is it its itself just last late later
        latest least less like many may me might more most much must my near neither never new next no nor not nothing
        now of off often on once only onto or other others our out outside over own past per perhaps quite rather same
        several she should since so some someone something sometimes soon still such than that the their them
        themselves then there these they this those though through throughout thus to together too toward towards twice
        under unless until up upon us very versus via vs was we well were what when where whether which while who whom
        whose why will with within without would yes yet you your
        add adds allow allows announce announces appear appears ask became become becomes began begin begins believe
        bring brings buy call calls came come comes continue continues explain explains fall fallen falls feel fell find finds
        found gave get gets give given gives go goes going gone got happen happens held help helps hit include includes
        keep keeps kept know known knows leave leaves led left let look looks lose lost made make makes making mean
        means meant move moves need needs offer offers provide provides put reach remain remains require requires rise
        rose run runs said saw say says see seem seems seen sell set show shown shows sold start starts stay take taken
        takes taking tell think thought told took try turn turns use used uses using want wants went work works wrote
        able available bad best better big biggest common current different easy following former full good great high
        higher highest important large larger largest little long longer low lower lowest main major old possible
        previous real recent right short similar small smaller top total whole worldwide worst worth
        amount case chief co corp day days dr end example fact hour hours inc kind level levels lot ltd minute minutes
        month months mr mrs ms number part parts people percent place point points quarter result results statement
        thing things time times today tomorrow utc way ways week weeks year years yesterday
        one two three four five six seven eight nine ten first second third half hundred thousand million billion
        monday tuesday wednesday thursday friday saturday sunday
        january february march april june july august september october november december
    `),
    de: createWordSet(`
        aber alle allem allen alles als also am an andere anderen auch auf aus bei beim bereits bis da dabei dafür
        daher damit dann das dass dem den denn der des deshalb die dies diese diesem diesen dieser dieses doch dort drei
        du durch ein eine einem einen einer eines einige er es etwa etwas für ganz gegen gibt haben hat hatte heute hier
        ich ihm ihn ihr ihre ihren ihrer im immer in ins ist ja jahr jahre jahren jede jeder jedoch jetzt kann kein
        keine können man mehr mit millionen muss müssen nach nicht noch nun nur ob oder oft ohne prozent schon sehr sei
        sein seine seinen seiner seit selbst sich sie sind so soll sondern sowie teil uhr um und uns unter viel viele
        vom von vor war waren warum was weil welche wenn wer werden wie wieder wir wird wo wurde wurden während zeit zu
        zum zur zwei zwischen über
    `),
    es: createWordSet(`
        a además ahora al algo algunos ante antes aquí así aunque año años bien cada casi como con contra cual cuando
        cuál cómo de del desde después dijo donde dos durante día días e el ella ellos en entre era es esa ese eso esta
        estas este esto estos está están fue fueron gran ha había hace hacer hacia han hasta hay hoy la las le les lo
        los mayor me mejor menos mi mientras millones mismo mucho muchos muy más ni no nos o otra otras otro otros para
        parte pero poco por porque puede pueden que quien qué se sea según ser si sido siempre sin sino sobre solo son
        su sus también tan tanto te tiene tienen toda todas todo todos tras tres tu un una unas uno unos veces vez y ya
    `),
    ko: createWordSet(`
        가장 같은 것이 경우 그리고 그러나 다른 대한 대해 또는 또한 때문 많은 매우 모든 오늘 우리 위한 위해 이런 이번 이상 이후
        있는 없는 정도 지난 통해 하는 하지만
    `),
};
