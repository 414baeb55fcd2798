import { formatTimeLeft } from './deadline.js';
import { buildDuelLink } from './shareCode.js';

const MAX_LISTED_NAMES = 3;

/** Formats `names` as "Jo", "Jo and Sam" or "Jo, Sam, Tess and 4 more". */
export function formatNameList(names) {
    const items = names.slice(0, MAX_LISTED_NAMES);
    if (names.length > items.length) items.push(`${names.length - items.length} more`);
    const lastItem = items.pop();
    return items.length > 0 ? `${items.join(', ')} and ${lastItem}` : lastItem;
}

export default function buildNudgeMessage({ duel, awaitedNames, linkOrigin, now }) {
    return [
        `${duel.workout.title} closes in ${formatTimeLeft(duel.deadline, now)}.`,
        awaitedNames.length > 0
            ? `Still waiting for ${formatNameList(awaitedNames)}.`
            : 'There is still room on the board.',
        buildDuelLink(linkOrigin, duel.shareCode),
    ].join('\n');
}
