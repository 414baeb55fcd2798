import { StyleSheet, View } from 'react-native';
import describeChallenge from '../../../domain/duels/describeChallenge';
import { isDuelActive } from '../../../domain/duels/duelStatus';
import formatCount from '../../../domain/text/formatCount';
import formatOrdinal from '../../../domain/text/formatOrdinal';
import useNow from '../../hooks/useNow';
import layout from '../../theme/layout';
import SectionHeading from '../common/SectionHeading';
import Tag from '../common/Tag';

function describeStanding({ rows: [leader] }, ownRow) {
    if (ownRow?.rank) {
        return ownRow.rank === 1 ? 'You lead' : `You’re ${formatOrdinal(ownRow.rank)}`;
    }
    return leader?.score ? `${leader.name} leads` : 'No scores yet';
}

export default function StandingsHeader({ board, ownRow }) {
    const now = useNow();
    const { duel, participantCount } = board;
    const { statusLabel, headline } = describeChallenge(board, now);
    const finalHeadline = ownRow?.isWinner ? 'You win' : headline;
    const isActive = isDuelActive(duel, now);
    return (
        <View style={[layout.column, styles.header]}>
            <SectionHeading title={isActive ? describeStanding(board, ownRow) : finalHeadline}>
                <Tag
                    tone="neutral"
                    label={
                        isActive
                            ? statusLabel
                            : `${statusLabel} · ${formatCount(participantCount, 'athlete')}`
                    }
                />
            </SectionHeading>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { paddingBottom: 10 },
});
