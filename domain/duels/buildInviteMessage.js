import { summarizeWorkout } from '../workouts/describeWorkout.js';
import { buildDuelLink, formatShareCode } from './shareCode.js';

export default function buildInviteMessage({ workout, shareCode }, linkOrigin) {
    return [
        `Think you can beat me at ${workout.title}?`,
        summarizeWorkout(workout),
        buildDuelLink(linkOrigin, shareCode),
        `Chalkoff code: ${formatShareCode(shareCode)}`,
    ].join('\n');
}
