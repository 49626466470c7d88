/** Function words, question words and words that refer to the library itself. Retrieval ignores them. */
export const STOP_WORDS = {
    en: `a about above according after again against all also am among an and another any anyone anything are aren
        article articles as at be because been before being below besides between both but by can cannot could
        couldn d describe did didn do does doesn doing don down during each either elaborate else ever every explain
        for from further had has have having he her here hers him his how i if in into is isn it its itself just
        ll m many me might more most much must my myself no nor not of off on once only onto or other others our
        out over please re really s said saved say says shall she should so some someone something such summarise
        summarize t tell than thank thanks that the their them then there these they this those through to too under
        until up upon ve very was wasn we were what whatever when where whether which while who whom whose why will
        with within without would yes yet you your`,
    de: `aber alle allem allen aller alles als also am an andere anderen anderer artikel artikeln auch auf aus außer
        bei beim bin bis bitte da dabei dadurch dafür damit danke dann daran darauf darüber darum das dass davon dazu
        dein dem den denen denn der deren des dessen die dies diese diesem diesen dieser dieses doch dort du durch
        ein eine einem einen einer eines einige er erkläre erzähl erzähle es etwas fasse für gegen genau gespeichert
        gespeicherten gibt habe haben hat hatte hatten hier ich ihm ihn ihnen ihr ihre ihrem ihren ihrer im in ins
        inwiefern ist ja jede jeder kann kannst kein keine können konnte laut man mehr mein meine meinem meinen meiner
        mich mir mit muss müssen nach neben nicht noch nur ob oder ohne sagen sagt schon sehr sein seine seinem seinen
        seiner seit sich sie sind so soll sollen sollte sollten über um und uns unser unsere unter viel viele vom von
        vor während wann waren warum was weil welche welchem welchen welcher welches wem wen wenn wer werden weshalb
        wessen wie wieso wir wird wo wodurch wofür woher wohin womit woran worauf woraus worden worin worum wovon wozu
        wurde wurden zu zum zur zusammen zwischen`,
    es: `a acerca además al algo algún alguna algunas algunos ante antes aquí artículo artículos así cada como con
        contra cual cuales cuando cuanta cuantas cuanto cuantos cuéntame de debe debería debo del desde después dice
        dicen dime donde durante e el ella ellas ellos en entre eran es esa esas ese eso esos esta estaba están estas
        este esto estos explica explícame favor fue fueron gracias guardado guardados ha había han hasta he la las le
        les lo los más me mi mis mucho muchos muy ni no nos o otra otras otro otros para pero podría por porque puede
        pueden puedes puedo que quien quienes se según ser si sido sobre su sus también te tiene tienen todo todos tu
        un una unas uno unos y ya yo`,
    ja: `について における に関して に関する に対して によると によって として という といえば とは ですか でしょうか でしたか です
        ますか ましたか ました ます ください 教えて 説明して 要約して まとめて 詳しく もっと 保存した 記事 なぜ どうして どうやって
        どうすれば どのように どのような どのくらい どれくらい どういう どんな どちら どこ どれ どの どう いつ いくつ だれ なに なんで
        なん 何 誰 私 それ これ あれ その この そう こと もの ため ある あり いる する すれば して した され なる なり なった なの から まで`,
    ko: `무엇 무엇인가 무엇인가요 무엇입니까 뭐 뭐야 뭐예요 뭔가요 무슨 어떤 어떻게 어떤가요 어느 어디 언제 누구 누가 왜 왜요 얼마 얼마나
        몇 그 이 저 그것 이것 그게 그건 이건 그런 그런가요 그래 그래요 그렇죠 그렇게 그럼 그리고 또는 및 더 좀 것 수 등 때 중 내 나 제
        내가 제가 대해 대해서 대한 관해 관한 위해 위한 알려줘 알려 알려주세요 주세요 줘 설명해 설명해줘 요약해 요약해줘 자세히 저장한 글
        있는 있나요 있어 있다 하는 하나요 하면 해야 한 할 했나요 되는 되나요 된`,
    zh: `为什么 為什麼 为何 為何 什么 什麼 甚麼 怎么样 怎麼樣 怎么 怎麼 怎样 怎樣 如何 何时 何時 哪一个 哪一個 哪一 哪个 哪個 哪些 哪里 哪裡
        哪位 哪种 哪種 哪 多少 是否 有没有 有沒有 请问 請問 告诉我 告訴我 一下 关于 關於 文章 我保存 我儲存 我们 我們 他们 他們 它们 它們
        这个 這個 那个 那個 这些 這些 那些 这样 這樣 那样 那樣 一个 一個 可以 应该 應該 以及 或者 还是 還是 因为 因為 所以 但是 如果 除了
        时候 時候 的 了 是 吗 嗎 呢 吧 谁 这 這 它 我 你`,
};
