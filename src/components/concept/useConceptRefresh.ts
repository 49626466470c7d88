import { useEffect } from "react";

import { getRefreshStatus, type RefreshStatus } from "@/domain/concepts/getRefreshStatus";
import { useLiveValue } from "@/hooks/useLiveValue";
import { useFindRefreshJobQuery, usePrioritizeConceptRefreshMutation } from "@/store/conceptApi";

/** Moves the refresh of an opened concept ahead of bulk work, and returns its status, or null when it has none. */
export function useConceptRefresh(conceptId: string): RefreshStatus | null {
    const { currentData: job } = useFindRefreshJobQuery(conceptId);
    const [prioritizeRefresh] = usePrioritizeConceptRefreshMutation();

    useEffect(() => {
        prioritizeRefresh(conceptId);
    }, [conceptId, prioritizeRefresh]);

    return useLiveValue(({ aiAvailability }) => (job ? getRefreshStatus(job, aiAvailability) : null));
}
