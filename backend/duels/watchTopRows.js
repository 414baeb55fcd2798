import {
    getCountFromServer,
    getDocFromServer,
    limit,
    orderBy,
    query,
    where,
} from 'firebase/firestore';
import { PREVIEW_READ_COUNT } from '../../domain/duels/board';
import { getDuelCollection, getDuelRef, readSnapshot } from '../firestore/database';
import { watchQuery } from '../firestore/listeners';

function buildRankingQuery({ shareCode, isClosed }) {
    if (isClosed) {
        return query(
            getDuelCollection(shareCode, 'participants'),
            where('finalRank', '>=', 1),
            orderBy('finalRank'),
            limit(PREVIEW_READ_COUNT),
        );
    }
    return query(
        getDuelCollection(shareCode, 'scores'),
        orderBy('sortKey'),
        orderBy('submittedAt'),
        limit(PREVIEW_READ_COUNT),
    );
}

async function fetchTopRows({ shareCode, isClosed }, rankedSnapshots) {
    const [rankedName, joinedName] = isClosed
        ? ['participants', 'scores']
        : ['scores', 'participants'];
    const fetchCount = async (name) =>
        (await getCountFromServer(getDuelCollection(shareCode, name))).data().count;
    const [participantCount, scoreCount, ...joinedSnapshots] = await Promise.all([
        fetchCount('participants'),
        fetchCount('scores'),
        ...rankedSnapshots.map(({ id }) => getDocFromServer(getDuelRef(shareCode, joinedName, id))),
    ]);
    return {
        [rankedName]: rankedSnapshots.map(readSnapshot),
        [joinedName]: joinedSnapshots.map(readSnapshot).filter(Boolean),
        participantCount,
        scoreCount,
    };
}

/** Watches the input of buildPreviewBoard. The counts refresh only when the top rows change. */
export default function watchTopRows(params, { onUpdate, onError }) {
    let latestUpdate;

    async function handleUpdate(update) {
        latestUpdate = update;
        if (!update.data) return onUpdate(update);
        try {
            const data = await fetchTopRows(params, update.data);
            if (update === latestUpdate) onUpdate({ ...update, data });
        } catch (error) {
            if (update !== latestUpdate) return;
            stopWatching();
            onError(error);
        }
    }

    const unsubscribe = watchQuery(
        buildRankingQuery(params),
        { onUpdate: handleUpdate, onError },
        (snapshot) => snapshot,
    );
    function stopWatching() {
        latestUpdate = null;
        unsubscribe();
    }
    return stopWatching;
}
