import { View } from 'react-native';
import { formatDeadline } from '../../../domain/duels/deadline';
import layout from '../../theme/layout';
import AppText from '../common/AppText';
import Tag from '../common/Tag';

const APPEARANCE_BY_STATUS = {
    open: { label: 'Open', tone: 'success', verb: 'Closes' },
    live: { label: 'LIVE', tone: 'live', verb: 'Closes' },
    expired: { label: 'Time’s up', tone: 'warning', verb: 'Closed' },
    closed: { label: 'Final', tone: 'neutral', verb: 'Closed' },
};

export default function DuelStatusLine({ duel, status, isHost }) {
    const { label, tone, verb } = APPEARANCE_BY_STATUS[status];
    const host = isHost ? 'you host' : `${duel.hostName} hosts`;
    return (
        <View style={layout.row}>
            <Tag label={label} tone={tone} />
            <AppText variant="caption" color="textSecondary" style={layout.fill}>
                {`${verb} ${formatDeadline(duel.closedAt ?? duel.deadline)} · ${host}`}
            </AppText>
        </View>
    );
}
