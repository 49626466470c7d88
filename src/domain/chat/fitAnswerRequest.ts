import { countListTokens } from "@/domain/ai/countListTokens";
import type { AnswerRequest } from "@/models/systemAI";

const MESSAGES_PER_TURN = 2;

/** Shortens `request` to `tokenLimit`: it drops the oldest turns first, then the lowest-ranked excerpts. */
export function fitAnswerRequest(request: AnswerRequest, tokenLimit: number): AnswerRequest {
    const fittedRequest = { ...request, recentTurns: [...request.recentTurns], excerpts: [...request.excerpts] };
    while (countRequestTokens(fittedRequest) > tokenLimit && fittedRequest.recentTurns.length > 0) {
        fittedRequest.recentTurns.splice(0, MESSAGES_PER_TURN);
    }
    while (countRequestTokens(fittedRequest) > tokenLimit && fittedRequest.excerpts.length > 0) {
        fittedRequest.excerpts.pop();
    }
    return fittedRequest;
}

/** Estimates the tokens of the variable content of `request`. */
export function countRequestTokens({ question, recentTurns, excerpts }: AnswerRequest): number {
    return countListTokens([
        question,
        ...recentTurns.map((turn) => turn.text),
        ...excerpts.flatMap(({ articleTitle, text, corrections }) => [articleTitle, text, ...corrections]),
    ]);
}
