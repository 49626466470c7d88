import { createPhrasePattern } from "@/domain/extraction/createPhrasePattern";
import type { ProcessingErrorCode } from "@/models/errors";

/** A kind of page that a site serves with status 200 instead of the article. */
export type Interstitial = {
    errorCode: ProcessingErrorCode;
    /** Matches the whole title of such a page. */
    title: RegExp;
    /** Wording that addresses the visitor. An article on the same subject has it only in quotation marks. */
    message: RegExp;
    /** Words that most blocks of such a page contain. */
    vocabulary: RegExp;
};

/** A site name can follow. Text directly after a colon continues a headline, as in "CAPTCHA: a short history". */
const WHOLE_TITLE = {
    before: "^(?:(?:oops|sorry|ups|error|[45]\\d\\d)[!,.: ]+)*",
    after: "[!?.。！… ]*(?:$|[-–—|·] | :+ )",
};

export const INTERSTITIALS: Interstitial[] = [
    {
        errorCode: "pageBlocked",
        title: createPhrasePattern(
            [
                "just a moment|one more step|attention required|access (?:to this page has been )?denied|are you a (?:ro)?bot|(?:human|security|bot|browser|client) (?:check|verification|challenge)|captcha|(?:403 )?forbidden|pardon our interruption",
                "(?:nur )?einen moment(?: bitte)?|zugriff verweigert|sicherheits(?:über)?prüfung|un momento|acceso denegado|verificación de seguridad",
                "しばらくお待ちください|アクセスが拒否されました|[请請]稍[候等后]|(?:安全|人[机機])[验驗][证證]|잠시만 기다[리려].{0,5}|보안 ?(?:확인|문자)",
            ],
            WHOLE_TITLE,
        ),
        message: createPhrasePattern([
            "(?:verify|verifying|confirm|prove|sure|know) (?:that )?you(?: are|['’]re) (?:a )?(?:human|not a (?:ro)?bot)|checking (?:your browser|if the site connection)|unusual (?:traffic|activity) from your|you have been blocked|enable (?:javascript and cookies|js and disable)|think you were a bot",
            "dass (?:sie|du) (?:ein mensch|kein (?:roboter|bot))|(?:ihr|dein) browser wird (?:über|ge)prüft",
            "que (?:usted )?(?:(?:eres|es) (?:un )?(?:ser )?humano|no (?:eres|es) un (?:ro)?bot)|(?:comprobando|verificando) [st]u navegador",
            "(?:人間である|ロボットでは?ない)ことを(?:確認|証明)|ブラウザを確認しています",
            "[您你](?:是否)?(?:是真人|是人[类類]|不是[机機]器人)|[请請]完成.{0,6}[验驗][证證]|正在[检檢]查[您你]的[浏瀏][览覽]器|拖[动動].{0,4}滑[块塊]",
            "(?:사람인지|로봇이 아님을|로봇이 아닌지) 확인(?:하십시오|해 ?주|하는 중|하고 있습니다)|브라우저를 확인하는 중",
        ]),
        vocabulary: createPhrasePattern([
            "human|bot\\b|robot|browser|captcha|secur|verif|block|network|mensch|sicher|prüf|navegador|segur",
            "確認|セキュリティ|[验驗][证證]|安全|확인|보안",
        ]),
    },
    {
        errorCode: "pageNotFound",
        title: createPhrasePattern(
            [
                "(?:error |fehler )?404(?: error)?|(?:404\\W*)?(?:page |file |article )?not found|seite (?:wurde )?nicht gefunden|página no encontrada",
                "(?:お探しの)?(?:ページ|記事)[がは]見つかりません(?:でした)?|(?:404\\W*)?(?:[页頁]面|[网網][页頁])(?:不存在|未找到)|找不到(?:[页頁]面|[网網][页頁])|페이지를 찾을 수 없습니다",
            ],
            WHOLE_TITLE,
        ),
        message: createPhrasePattern([
            "(?:page|article|content) (?:that )?you(?: are|['’]re| were)? (?:looking for|requested)|(?:this|that|requested) (?:page|url|article) .{0,30}(?:not (?:be )?found|n['’]t (?:be found|exist)|not exist|no longer (?:exists|available))|we (?:can|could)(?:not| not|n?['’]t) find (?:the|that|this) page",
            "(?:gesuchte|angeforderte|gewünschte|diese) seite .{0,30}(?:nicht (?:gefunden|mehr)|existiert)",
            "página (?:que (?:buscas?|estás? buscando)|solicitada)|esta página (?:ya )?no (?:existe|está disponible)",
            "(?:お探しの|指定された)(?:ページ|記事)|[您你]所?要?(?:访问|訪問|查找|尋找|找|请求|要求|瀏覽)的(?:[页頁]面|[网網][页頁])|[该該此](?:内容|內容|文章)已被.{0,4}[删刪]除|(?:요청하신|찾으시는) 페이지",
        ]),
        vocabulary: createPhrasePattern([
            "404|page|url|link|search|seite|suche|página|enlace|ページ|記事|[页頁]|[删刪]除|페이지|주소",
        ]),
    },
    {
        errorCode: "pageServerError",
        title: createPhrasePattern(
            [
                "(?:error )?50[0-4]|(?:50\\d\\W*)?(?:(?:internal server |server |application |database )?error|bad gateway|gateway time-?out|service (?:temporarily )?unavailable)|something went wrong|(?:site )?(?:under|down for) maintenance",
                "(?:interner )?(?:server)?fehler|wartungsmodus|error (?:interno )?del servidor|servicio no disponible",
                "(?:システム|サーバー)?エラー|メンテナンス中|(?:服务器|系统)?错误|出错了|(?:伺服器|系統)?錯誤|(?:서버 |시스템 )?오류|서비스 점검 중",
            ],
            WHOLE_TITLE,
        ),
        message: createPhrasePattern([
            "please try again (?:later|in a)|^(?:oops\\W+|sorry\\W+)?something went wrong|an? (?:unexpected |internal )?error has occurred|server encountered an|error establishing a database",
            "versuche(?:n sie)? es (?:bitte )?später|ein (?:unerwarteter )?fehler (?:ist )?aufgetreten",
            "(?:inténtalo|inténtelo|vuelv[ae] a intentarlo) (?:de nuevo )?más tarde|se ha producido un error",
            "エラーが発生しました|(?:しばらく|時間をおいて).{0,15}(?:お試し|アクセスして)ください|[请請]稍[后後候](?:再|重)[试試]|오류가 발생했습니다|잠시 후 다시 (?:시도|이용)",
        ]),
        vocabulary: createPhrasePattern([
            "error|wrong|again|server|sorry|fehler|später|tarde|エラー|ください|[错錯]|[试試]|오류|다시",
        ]),
    },
    {
        errorCode: "pageNeedsSignIn",
        title: createPhrasePattern(
            [
                "(?:sign|log)[ -]?in(?: to (?:\\S+|your account)| or sign up| required)?|subscribe to (?:read|continue)|anmeld(?:en|ung)|einloggen|inici(?:ar|a|o de) sesión",
                "ログイン|サインイン|(?:用户|會員)?登[录錄入]|로그인",
            ],
            WHOLE_TITLE,
        ),
        message: createPhrasePattern([
            "(?:^|please )(?:sign in|log ?in|subscribe|register).{0,30} to (?:continue|read|view|see|keep|unlock|your account)|forgot(?:ten)? (?:your )?password\\?|you (?:must|need to) (?:be )?(?:log|sign)(?:ged|ed)? in|this (?:article|content|post) is (?:only |reserved |available )*(?:for|to) (?:paid )?(?:subscribers|members)",
            "melden? (?:sie sich|dich) (?:bitte |jetzt )?an|passwort vergessen\\?|loggen sie sich",
            "(?:^|por favor,? )(?:inici[ae] sesión|suscríbete|regístrate) para|olvid(?:aste|ó|ado) [st]u contraseña",
            "ログイン(?:して(?:ください|下さい)|が必要です)|パスワードを(?:お忘れ|忘れた方)|この記事は.{0,6}会員限定",
            "[请請]先?登[录錄入]|登[录錄入][后後](?:即可|才能|可)?(?:查看|继续|繼續|阅读|閱讀)|忘[记記]密[码碼][?？]|로그인(?:이 필요합니다|이 필요한 서비스| 후 이용|해 ?주세요)|비밀번호(?: 찾기|를 잊으셨)",
        ]),
        vocabulary: createPhrasePattern([
            "sign|log ?in|logged|passwor|account|subscri|member|e-?mail|meld|konto|abo\\b|abonn|regist|sesión|contraseña|cuenta|suscr|correo",
            "ログイン|パスワード|会員|メール|登[录錄入]|密[码碼]|[账帳][号號户戶]|[注註][册冊]|로그인|비밀번호|회원|아이디",
        ]),
    },
    {
        errorCode: "pageNeedsConsent",
        title: createPhrasePattern(
            [
                "before you continue.{0,30}|we value your privacy|your privacy choices|cookie (?:settings|preferences|notice)|bevor (?:sie|du) .{0,30}(?:fortf|weiterge)\\S+|(?:cookie|datenschutz)-?einstellungen|antes de continuar|configuración de cookies",
                "(?:cookie|クッキー)\\s?の?(?:設定|设置|使用について)|쿠키 (?:설정|사용 동의)",
            ],
            WHOLE_TITLE,
        ),
        message: createPhrasePattern([
            "\\b(?:we|this (?:web)?site|our (?:\\d+ )?(?:partners|(?:web)?site)) (?:also )?uses? (?:(?:some|essential|necessary|optional|analytics|own|our|and|first-party|third-party),? )*cookies|^accept (?:all|cookies)|by clicking .{0,40}you (?:agree|consent)|store and/or access information",
            "(?:wir|diese (?:web)?se?ite|partner) (?:verwende[nt]|nutz(?:en|t)|setz(?:en|t)) .{0,30}cookies|(?:verwenden|nutzen) wir .{0,30}cookies|^alle (?:cookies )?akzeptieren|mit werbung und tracking",
            "(?:utilizamos|usamos|este sitio (?:web )?(?:utiliza|usa)) .{0,30}cookies|^aceptar (?:tod[oa]|y continuar)",
            "(?:当|本|この)(?:ウェブ)?サイト.{0,50}(?:cookie|クッキー)|(?:我[们們]|本[网網]?站).{0,20}使用.{0,6}cookie|(?:당사|저희|(?:이|본) ?웹? ?사이트).{0,50}쿠키를",
        ]),
        vocabulary: createPhrasePattern([
            "cookie|consent|privac|accept|reject|partner|personali[sz]|tracking|zustimm|einwillig|akzeptier|datenschutz|acept|rechaz|socios",
            "クッキー|同意|プライバシー|接受|[隐隱]私|쿠키|동의|개인정보",
        ]),
    },
    {
        errorCode: "pageNotArticle",
        title: createPhrasePattern(
            ["loading|redirecting|javascript is (?:required|disabled|not available)"],
            WHOLE_TITLE,
        ),
        message: createPhrasePattern([
            "(?:please|you need to|you must) (?:enable|turn on) javascript|javascript is (?:disabled|not enabled) in|you are (?:being|not) redirected|^loading\\W*(?:please wait\\W*)?$",
            "aktivieren? (?:sie )?(?:bitte )?javascript|(?:activ|habilit)[ae] javascript",
            "javascript\\s?を有効にして|[请請](?:启用|啟用|开启|開啟)\\s?javascript|(?:javascript|자바스크립트)를 (?:활성화|사용하도록 설정)[해하]",
        ]),
        vocabulary: createPhrasePattern(["javascript|browser|redirect|navegador|ブラウザ|[浏瀏][览覽]器|자바스크립트"]),
    },
];
