import { applyTagSelection } from "@/domain/sharing/applyTagSelection";
import { saveShare, type ShareResult } from "@/domain/sharing/saveShare";
import { validateTagName } from "@/domain/tags/tagNames";
import type { SharedItem, TagSelection } from "@/models/shareInbox";
import { baseApi, createQueryFn } from "@/store/baseApi";

const shareApi = baseApi.injectEndpoints({
    endpoints: (build) => ({
        saveShare: build.mutation<ShareResult, SharedItem[]>({ queryFn: createQueryFn(saveShare) }),
        selectSharedTags: build.mutation<void, TagSelection>({
            queryFn: createQueryFn(({ database }, selection) =>
                applyTagSelection(database, { ...selection, tagNames: selection.tagNames.map(validateTagName) }),
            ),
        }),
    }),
});

export const { useSaveShareMutation, useSelectSharedTagsMutation } = shareApi;
