import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";

import type { AppRuntime } from "@/domain/appRuntime";
import { CodedError, serializeError, type SerializedAppError } from "@/models/errors";
import { ENTITY_TYPES } from "@/models/recordTypes";

/**
 * Each feature injects its endpoints into this API. Mutations declare no `invalidatesTags`: the database reports
 * every commit, whatever caused it, and `connectCacheInvalidation` invalidates the matching queries.
 */
export const baseApi = createApi({
    baseQuery: fakeBaseQuery<SerializedAppError>(),
    tagTypes: ENTITY_TYPES,
    // Queries read a local database, so an unused result is not worth its memory or its expiry timer.
    keepUnusedDataFor: 0,
    endpoints: () => ({}),
});

type QueryFn<Result, Argument> = (
    argument: Argument,
    api: { extra: unknown },
) => Promise<{ data: Result } | { error: SerializedAppError }>;

/** Adapts a storage or domain call to the `queryFn` of a query or a mutation. */
export function createQueryFn<Result, Argument>(
    runOperation: (runtime: AppRuntime, argument: Argument) => Promise<Result>,
): QueryFn<Result, Argument> {
    return async (argument, api) => {
        try {
            // RTK Query reports undefined data as a malformed result, so an operation without a result yields null.
            return { data: ((await runOperation(api.extra as AppRuntime, argument)) ?? null) as Result };
        } catch (error) {
            if (!(error instanceof CodedError)) {
                console.error(error);
            }
            return { error: serializeError(error) };
        }
    };
}
