import { View } from 'react-native';
import { watchBadgeAwards } from '../../backend/data';
import AccountActions from '../components/5_athlete/AccountActions';
import AthleteSummary from '../components/5_athlete/AthleteSummary';
import BadgeGrid from '../components/5_athlete/BadgeGrid';
import Preferences from '../components/5_athlete/Preferences';
import LoadingState from '../components/common/LoadingState';
import OfflineNotice from '../components/common/OfflineNotice';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import SectionHeading from '../components/common/SectionHeading';
import useSubscription from '../hooks/useSubscription';
import { useProfile } from '../stores/sessionStore';

export default function AthleteProfile() {
    const profile = useProfile();
    const { data: awards, isOffline } = useSubscription(watchBadgeAwards, {
        profileId: profile.id,
    });
    return (
        <Screen>
            <ScrollBody>
                <AthleteSummary profile={profile} awards={awards} />
                <SectionHeading title="Badges" />
                {isOffline && (
                    <OfflineNotice message="No connection. Badges and settings update when you’re back online." />
                )}
                {!awards && !isOffline && <LoadingState label="Loading your badges…" />}
                {awards && <BadgeGrid awards={awards} wins={profile.wins} />}
                <View>
                    <Preferences profile={profile} />
                    <AccountActions />
                </View>
            </ScrollBody>
        </Screen>
    );
}
