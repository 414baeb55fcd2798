import { StyleSheet, View } from 'react-native';
import BADGE_DEFINITIONS, { REQUIRED_WINS } from '../../../domain/badges/badgeDefinitions';
import formatDate from '../../../domain/time/formatDate';
import AppText from '../common/AppText';
import BadgeDisc from '../common/BadgeDisc';
import Card from '../common/Card';

function describeStatus(code, awardTimes, wins) {
    if (awardTimes.length > 1) return `${awardTimes.length} times`;
    if (awardTimes.length === 1) return formatDate(awardTimes[0]);
    return code in REQUIRED_WINS ? `${wins} of ${REQUIRED_WINS[code]}` : 'Locked';
}

export default function BadgeGrid({ awards, wins }) {
    return (
        <View style={styles.grid}>
            {BADGE_DEFINITIONS.map(({ code, title, rule }) => {
                const awardTimes = awards
                    .filter(({ badgeCode }) => badgeCode === code)
                    .map(({ awardedAt }) => awardedAt);
                const isLocked = awardTimes.length === 0;
                return (
                    <View key={code} style={styles.cell}>
                        <Card accessible testID={`badge-${code}`} style={styles.badge}>
                            <BadgeDisc badgeCode={code} size={52} isLocked={isLocked} />
                            <AppText
                                variant="label"
                                color={isLocked ? 'textSecondary' : 'text'}
                                align="center"
                                style={styles.title}
                            >
                                {title}
                            </AppText>
                            <AppText
                                variant="tag"
                                color={isLocked ? 'textSecondary' : 'success'}
                                align="center"
                            >
                                {describeStatus(code, awardTimes, wins)}
                            </AppText>
                            <AppText
                                variant="caption"
                                color="textSecondary"
                                align="center"
                                style={styles.rule}
                            >
                                {rule}
                            </AppText>
                        </Card>
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
    cell: { flexBasis: '33.3%', flexGrow: 1, padding: 4 },
    badge: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 6 },
    title: { marginTop: 6 },
    rule: { marginTop: 4, fontSize: 12, lineHeight: 15 },
});
