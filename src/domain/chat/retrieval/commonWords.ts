/**
 * Words that occur in text on any subject. They take part in ranking, but never make a passage relevant on their own.
 * The list is fixed, because the frequencies in a library of one article say nothing about a language.
 */
export const COMMON_WORDS = {
    en: `able actually always bad based become became begin began best better big biggest bring call called came case
        cause caused change changed come common compare connected consider considered day describe detail difference
        different early easy effect end example fact far few find first found four gave general get give given go
        going good got great group happen happened hard help high highest idea important include included keep key
        kind know known large largest last late later learn learned least less let like likely list little live long
        look lot low made main make making matter may mean meaning name named need needed never new next now number
        often old one own part people person place point possible problem put question read reason recent relate
        related result right role same second see seen set several short show small start started still take taken
        term thing think three time today took top true try two type use used useful using usually want way week
        well went win won word work working world worst wrong year`,
    de: `alt alte anfang arbeit art arten bedeutet bedeutung beginnen begann beispiel bekannt besser beste besten bringen
        drei einfach ende erste ersten fall finden frage führt führte funktionieren funktioniert gab ganz geben gehen
        gehört geht gelesen gemacht genannt groß große großen größte grund gut gute guten gutes hängen häufig heißt heute
        hieß hoch hohe höchste immer jahr jahre jahren jetzt kam klein kleine kommen kommt lang lange lassen leute letzte
        letzten machen macht meisten mensch menschen möglich name namen nennen nennt neu neue neuen oft ort passiert person
        problem punkt richtig rolle sache schlecht sehen stehen steht tag tage teil tun unterschied verwendet weg weiß
        welt wichtig wichtigste wichtigsten wissen woche zeit zwei`,
    es: `ahora alto año años bien buen buena bueno caso causa conocido cosa cosas cree dar decir día días diferencia dio
        dos ejemplo final forma funciona funcionan gente gran grande hace hacen hacer hay hecho hizo hoy idea importante
        ir leído llama llamaba lugar mal manera mayor mejor mejores menor menos mismo mundo necesita nombre nueva nuevo
        número ocurre ocurrió parte pasa pasó pequeño persona personas primer primera primero principal problema punto
        razón relación relacionan resultado saber semana siempre significa sin sirve son tener tenía tiempo tipo trabajo
        tres tuvo último usa usar utiliza veces ver vez`,
    ja: `方法 理由 意味 場合 必要 問題 関係 違い 重要 大切 最初 最後 最近 一番 今日 現在 時間 場所 名前 種類 世界 人間 人物 結果 原因 影響
        一般 内容 仕組み 使い方 作り方 良い いい よい 多い ポイント`,
    ko: `방법 이유 의미 경우 필요 문제 관계 차이 중요 중요한 처음 마지막 최근 가장 제일 오늘 현재 시간 장소 이름 종류 세계 사람 인물 결과 원인
        영향 일반 내용 좋은 많은 만드는 사용 곳 년도 연도 핵심`,
    zh: `方法 方式 原因 意思 意义 意義 情况 情況 需要 问题 問題 关系 關係 区别 區別 不同 重要 主要 第一 最后 最後 最近 最好 最大 最高 今天
        现在 現在 时间 時間 地方 名字 名称 名稱 种类 種類 世界 人们 人們 结果 結果 影响 影響 一般 内容 內容 使用 工作 开始 開始 发生 發生
        进行 進行 成为 成為 认为 認為 知道 东西 東西 事情 例子 没有 沒有`,
};
