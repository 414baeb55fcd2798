import { StyleSheet, View } from 'react-native';
import { describeProgress } from '../../../domain/live/lobby';
import layout from '../../theme/layout';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import LoadingState from '../common/LoadingState';
import SectionHeading from '../common/SectionHeading';
import Tag from '../common/Tag';

function MemberTag({ member, hasStarted }) {
    if (hasStarted) {
        return <Tag label={describeProgress(member)} tone={member.done ? 'success' : 'format'} />;
    }
    return member.ready ? (
        <Tag label="Ready" tone="success" />
    ) : (
        <Tag label="Warming up" tone="warning" />
    );
}

export default function MemberList({ members, hostId, ownProfileId, hasStarted }) {
    const describeRole = ({ profileId }) =>
        [profileId === ownProfileId && 'You', profileId === hostId && 'Host']
            .filter(Boolean)
            .join(' · ');
    return (
        <>
            <SectionHeading title={`${members.length} ${hasStarted ? 'racing' : 'connected'}`}>
                <Tag label="LIVE" tone="live" />
            </SectionHeading>
            {members.length === 0 && <LoadingState label="Connecting…" />}
            <View style={layout.stack}>
                {members.map((member) => (
                    <Card
                        key={member.profileId}
                        testID="lobby-member"
                        style={[layout.row, styles.member]}
                    >
                        <Avatar name={member.name} />
                        <View style={layout.fill}>
                            <AppText variant="strong" numberOfLines={1}>
                                {member.name}
                            </AppText>
                            {describeRole(member) !== '' && (
                                <AppText variant="caption" color="textSecondary">
                                    {describeRole(member)}
                                </AppText>
                            )}
                        </View>
                        <MemberTag member={member} hasStarted={hasStarted} />
                    </Card>
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    member: { gap: 12, paddingHorizontal: 12, paddingVertical: 9 },
});
