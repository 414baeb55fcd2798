import { watchQuery } from '../firestore/listeners';
import buildResultsQuery from './buildResultsQuery';

export default function watchRecentResults(params, observer) {
    return watchQuery(buildResultsQuery(params), observer);
}
