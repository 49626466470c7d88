import type { AnswerContext } from "@/domain/chat/answerContext";
import { getSentenceSeparator } from "@/domain/chat/answerLayout";
import { buildRetrievalQueries } from "@/domain/chat/buildRetrievalQueries";
import { fitAnswerRequest } from "@/domain/chat/fitAnswerRequest";
import { groupTurns } from "@/domain/chat/groupTurns";
import { numberCitations } from "@/domain/chat/numberCitations";
import { requestAnswerSegments } from "@/domain/chat/requestAnswerSegments";
import { retrieveExcerpts } from "@/domain/chat/retrieval/retrieveExcerpts";
import { verifyCitations } from "@/domain/chat/verifyCitations";
import type { Correction } from "@/models/article";
import type { ChatMessage, ChatTurn, Excerpt, MessageContent } from "@/models/chat";
import type { AnswerRequest } from "@/models/systemAI";
import { TOKEN_BUDGETS } from "@/models/tokenBudgets";
import { listChatMessages } from "@/storage/chatMessages";
import { listCorrections } from "@/storage/corrections";
import { getSettings } from "@/storage/settings";

const MAX_RECENT_TURN_COUNT = 3;

/** Retrieves excerpts for `question` and has the model answer from them. Writes nothing. */
export async function generateAnswer(context: AnswerContext, question: ChatMessage): Promise<MessageContent> {
    const { database } = context;
    const { generationLang } = await getSettings(database);
    const messages = await listChatMessages(database, question.threadId);
    const earlierTurns = groupTurns(messages.filter((message) => message.createdAt < question.createdAt));

    const questions = [...earlierTurns.map((turn) => turn.question.text), question.text];
    const excerpts = await retrieveExcerpts(database, await buildRetrievalQueries(context, questions, generationLang));
    const articleIds = excerpts.map((excerpt) => excerpt.articleId);
    const corrections = await listCorrections(database, articleIds);
    const request = fitAnswerRequest(
        {
            question: question.text,
            outputLang: generationLang,
            recentTurns: listRecentMessages(earlierTurns),
            excerpts: attachCorrections(excerpts, corrections),
        },
        TOKEN_BUDGETS.answerQuestion.inputTokenLimit,
    );
    const suppliedExcerpts = excerpts.slice(0, request.excerpts.length);
    context.reportExcerpts(suppliedExcerpts);

    const segments = await context.runModelCall((systemAI, signal) => requestAnswerSegments(systemAI, request, signal));
    const verifiedSegments = verifyCitations(segments, { ...request, excerpts: suppliedExcerpts, corrections });
    return {
        ...numberCitations(verifiedSegments, excerpts),
        text: segments
            .map(({ text }) => text + getSentenceSeparator(text))
            .join("")
            .trimEnd(),
        lang: generationLang,
        errorCode: null,
    };
}

function listRecentMessages(turns: ChatTurn[]): AnswerRequest["recentTurns"] {
    return turns
        .slice(-MAX_RECENT_TURN_COUNT)
        .flatMap(({ question, answer }) => (answer && answer.errorCode === null ? [question, answer] : []))
        .map(({ role, text }) => ({ role, text }));
}

/** An article's corrections go with its best excerpt, which is the last of its excerpts to be dropped. */
function attachCorrections(excerpts: Excerpt[], corrections: Correction[]): AnswerRequest["excerpts"] {
    const articleIds = excerpts.map((excerpt) => excerpt.articleId);
    return excerpts.map(({ articleTitle, text }, index) => ({
        articleTitle,
        text,
        corrections: corrections
            .filter((correction) => articleIds.indexOf(correction.articleId) === index)
            .map((correction) => correction.text),
    }));
}
