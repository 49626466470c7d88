import { setSyncEnabled } from "@/domain/sync/setSyncEnabled";
import { baseApi, createQueryFn } from "@/store/baseApi";

const syncApi = baseApi.injectEndpoints({
    endpoints: (build) => ({
        setSyncEnabled: build.mutation<void, boolean>({
            queryFn: createQueryFn(({ database }, isEnabled) => setSyncEnabled(database, isEnabled)),
        }),
    }),
});

export const { useSetSyncEnabledMutation } = syncApi;
