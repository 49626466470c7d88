import add from "./add.json";
import article from "./article.json";
import chat from "./chat.json";
import common from "./common.json";
import concept from "./concept.json";
import errors from "./errors.json";
import language from "./language.json";
import library from "./library.json";
import queue from "./queue.json";
import settings from "./settings.json";
import share from "./share.json";
import sync from "./sync.json";
import tags from "./tags.json";
import transfer from "./transfer.json";

export const messages = {
    add,
    article,
    chat,
    common,
    concept,
    errors,
    language,
    library,
    queue,
    settings,
    share,
    sync,
    tags,
    transfer,
};
