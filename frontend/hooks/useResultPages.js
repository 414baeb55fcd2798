import { useState } from 'react';
import { fetchOlderResults, watchRecentResults } from '../../backend/data';
import useAsyncAction from './useAsyncAction';
import useSubscription from './useSubscription';

const PAGE_SIZE = 20;

function mergeResults(newerResults, olderResults) {
    const newerIds = new Set(newerResults.map(({ duelId }) => duelId));
    return [...newerResults, ...olderResults.filter(({ duelId }) => !newerIds.has(duelId))];
}

/** Watches the newest page of results and fetches older pages on demand. `results` is null until loaded. */
export default function useResultPages(profileId, winsOnly) {
    const params = { profileId, winsOnly, pageSize: PAGE_SIZE };
    const { data: recentResults, isOffline } = useSubscription(watchRecentResults, params);
    // Includes the first page as it was, so that a row pushed off it by a new result is kept.
    const [loaded, setLoaded] = useState({ results: [], isComplete: false });
    const results = recentResults ? mergeResults(recentResults, loaded.results) : null;

    const nextPage = useAsyncAction(async () => {
        const olderResults = await fetchOlderResults(params, results.at(-1));
        setLoaded({
            results: [...results, ...olderResults],
            isComplete: olderResults.length < PAGE_SIZE,
        });
    });
    const hasMore = !loaded.isComplete && results?.length >= PAGE_SIZE;
    return { results, isOffline, hasMore, nextPage };
}
