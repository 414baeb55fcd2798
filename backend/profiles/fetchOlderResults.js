import { getDocFromServer, getDocsFromServer, query, startAfter } from 'firebase/firestore';
import { getProfileRef, readSnapshot } from '../firestore/database';
import buildResultsQuery from './buildResultsQuery';

export default async function fetchOlderResults(params, lastResult) {
    // A cursor built from milliseconds would lose the stored timestamp's microseconds.
    const cursor = await getDocFromServer(
        getProfileRef(params.profileId, 'results', lastResult.duelId),
    );
    const { docs } = await getDocsFromServer(query(buildResultsQuery(params), startAfter(cursor)));
    return docs.map(readSnapshot);
}
