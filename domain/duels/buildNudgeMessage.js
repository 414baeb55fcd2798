import formatNameList from '../text/formatNameList.js';
import { formatTimeLeft } from './deadline.js';
import { buildDuelLink } from './shareCode.js';

export default function buildNudgeMessage({ duel, awaitedNames, linkOrigin, now }) {
    return [
        `${duel.workout.title} closes in ${formatTimeLeft(duel.deadline, now)}.`,
        awaitedNames.length > 0
            ? `Still waiting for ${formatNameList(awaitedNames)}.`
            : 'There is still room on the board.',
        buildDuelLink(linkOrigin, duel.shareCode),
    ].join('\n');
}
