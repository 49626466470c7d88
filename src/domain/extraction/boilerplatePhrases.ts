// Wording that publishers put around an article, in the seven supported languages.
import { createPhrasePattern } from "@/domain/extraction/createPhrasePattern";

const WHOLE_LINE = { before: "^[-–—[(【■▼◆ ]*", after: "[-–—\\])】:：.… ]*$" };

/** The whole text of a control or an advertisement label. */
export const CONTROL_LABEL = createPhrasePattern(
    [
        "ads?|advert(?:isement|ising)?|sponsored(?: content)?|(?:story|article) continues.*|continue reading.*",
        "share(?: this)?(?: article| story| post)?|tweet|print|subscribe|like this|loading|skip to.*|\\d* ?comments?",
        "anzeige|werbung|teilen|drucken|weiterlesen|publicidad|anuncio|compartir|imprimir|seguir leyendo",
        "広告|スポンサーリンク|シェア(?:する)?|ツイート|続きを読む|[广廣]告|分享到?|打印|列印|展[开開]全[文部]|광고|공유(?:하기)?",
    ],
    WHOLE_LINE,
);

const CROSS_REFERENCE_PHRASES = [
    "related(?: \\w+)?|read (?:more|also|next)|also read|see also|recommended(?: for you| stories| videos)?",
    "more (?:from|on) .{1,40}|more(?: \\w+){0,2} (?:stories|news|articles)|you (?:may|might) (?:also )?like|most (?:read|popular)",
    "lesen sie (?:auch|mehr).{0,30}|lies auch|auch interessant|mehr (?:zum thema|dazu|themen)|(?:ähnliche|verwandte|weitere) (?:artikel|beiträge)|weiterführende links",
    "(?:también )?[lt]e (?:puede|podría) interesar|le[ae]r? (?:también|más)|(?:noticias|artículos) relacionad[ao]s|más información",
    "関連(?:記事|リンク|ニュース)|[あ合]わせて読みたい|おすすめ記事|相[关關](?:文章|阅读|閱讀|报道|報導|新闻|新聞|链接|連結|推荐)|(?:延伸|推荐|推薦)(?:阅读|閱讀)|(?:관련|추천) ?(?:기사|뉴스)",
];

/** The start of a line that points to another article, such as "Read more: …". */
export const CROSS_REFERENCE = createPhrasePattern(CROSS_REFERENCE_PHRASES, {
    before: "^[[(【▶►>» ]*",
    after: " ?[:：】\\]|]",
});

/** The heading of a list of other articles. The article can continue after that list. */
export const CROSS_REFERENCE_HEADING = createPhrasePattern(CROSS_REFERENCE_PHRASES, WHOLE_LINE);

/** The heading of a section that follows the end of the article. */
export const TRAILING_SECTION_HEADING = createPhrasePattern(
    [
        "about the authors?|\\d+ comments?|leave a (?:comment|reply)",
        "über (?:den autor|die autorin)|\\d+ kommentare?|sobre (?:el autor|la autora)|\\d+ comentarios?",
        "コメントを残す|この記事を書いた人|(?:网友|发表)评论|發表留言|댓글 쓰기",
    ],
    WHOLE_LINE,
);

/** The start of an image credit, a tag list or a copyright notice. */
export const CREDIT_LINE = createPhrasePattern(
    [
        "(?:(?:file )?photo(?:graph)?s?|images?|fotos?|bild(?:quelle)?|imagen|写真|图片来源|圖片來源|사진)(?: credits?| source)? ?[:：=]",
        "(?:photo(?:graph)?|image) (?:by|courtesy) |(?:tags|filed under|schlagw[oö]rter?|etiquetas|タグ|标签|標籤|태그) ?[:：]",
        "[©ⓒ]|copyright ?(?:[©ⓒ]|\\(c\\)|\\d{4})|저작권자|(?:责任|責任)?(?:编辑|編輯) ?[:：]|(?:additional )?reporting by ",
    ],
    { before: "^[[(（【< ]*" },
);

/** A request to subscribe, follow or click, or a legal notice. It is boilerplate only at either end of the text. */
export const CALL_TO_ACTION = createPhrasePattern([
    "\\b(?:subscribe (?:to|now|here|today)|sign up (?:for|to|here|now)|click(?:ing)? here|our newsletter|follow .{1,40} on (?:twitter|x|facebook|instagram)|follow (?:us|@\\w+))\\b",
    "affiliate .{0,20}links?|may earn .{0,20}commission|all rights reserved|already a (?:subscriber|member)\\?|(?:requires|enable) javascript",
    "abonnieren sie|jetzt abonnieren|unseren? newsletter|folgen? (?:sie )?uns|hier klicken|klicken sie hier|hier geht(?: es|['’]s) zu|alle rechte vorbehalten",
    "suscríb[ae](?:te|se)|síguenos|nuestr[ao] (?:newsletter|boletín)|clic aquí|todos los derechos reservados",
    "無断転載|会員登録|フォロー(?:して|する)|[扫掃](?:码|碼|描二)|关注我们|關注我們|不得[转轉][载載]|版[权權]所有|무단 ?전재|구독(?:하기|하세요)",
]);

/** A date, a time or a byline. */
export const PUBLICATION_DETAILS = createPhrasePattern([
    "\\d{1,2}:\\d{2}|\\d{1,4}[./-]\\d{1,2}[./-]\\d{2,4}|\\d{4} ?[年년] ?\\d{1,2} ?[月월]",
    "\\b\\d{1,2}(?:st|nd|rd|th)?, \\d{4}|\\b\\d{1,2}\\.? (?:de )?[a-zä]{3,10}\\.?,? (?:de )?\\d{4}",
    "^(?:by|von|por|posted|published|updated|veröffentlicht|aktualisiert|publicado|actualizado)\\b",
    "min(?:ute)?s? read|lesezeit|de lectura|(?:来源|來源|作者)[:：]",
]);
