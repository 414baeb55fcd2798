import Hourglass from 'lucide-react-native/icons/hourglass';
import buildNudgeMessage from '../../../domain/duels/buildNudgeMessage';
import formatCount from '../../../domain/text/formatCount';
import formatNameList from '../../../domain/text/formatNameList';
import useServices from '../../hooks/useServices';
import shareMessage from '../../platform/shareMessage';
import Notice from '../common/Notice';

export default function AwaitedAthletes({ board, ownRow, now }) {
    const { linkOrigin } = useServices();
    const { duel, rows, participantCount } = board;
    const awaitedNames = rows.filter((row) => !row.score && row !== ownRow).map(({ name }) => name);
    const missingCount = duel.expectedAthletes - participantCount;
    const sentences = [
        awaitedNames.length > 0 && `Waiting for ${formatNameList(awaitedNames)}.`,
        missingCount > 0 &&
            `${formatCount(missingCount, 'more athlete is', 'more athletes are')} expected.`,
    ];
    const nudgeGroup = () =>
        shareMessage(buildNudgeMessage({ duel, awaitedNames, linkOrigin, now }));
    return (
        <Notice
            icon={Hourglass}
            message={sentences.filter(Boolean).join(' ')}
            actions={
                participantCount > 1 ? [{ label: 'Nudge the group', onPress: nudgeGroup }] : []
            }
        />
    );
}
