import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import ActiveDuelList from '../components/1_home/ActiveDuelList';
import OngoingActivity from '../components/1_home/OngoingActivity';
import Avatar from '../components/common/Avatar';
import Button from '../components/common/Button';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import SectionHeading from '../components/common/SectionHeading';
import TextButton from '../components/common/TextButton';
import Touchable from '../components/common/Touchable';
import Wordmark from '../components/common/Wordmark';
import { useProfile } from '../stores/sessionStore';
import layout from '../theme/layout';
import { sizes } from '../theme/tokens';

export default function Home({ navigation }) {
    const profile = useProfile();
    return (
        <Screen>
            <ScrollBody>
                <Wordmark>
                    <Touchable
                        aria-label="Your profile"
                        onPress={() => navigation.navigate('Profile')}
                    >
                        <Avatar name={profile.displayName} size={sizes.touchTarget} />
                    </Touchable>
                </Wordmark>
                <SectionHeading title="Start a duel" />
                <View style={layout.stack}>
                    <Button
                        label="Generate WOD"
                        icon={Sparkles}
                        onPress={() => navigation.navigate('GenerateWod')}
                    />
                    <Button
                        label="Build manually"
                        tone="tonal"
                        icon={Pencil}
                        onPress={() => navigation.navigate('WorkoutEditor')}
                    />
                </View>
                <OngoingActivity />
                <SectionHeading title="Active duels">
                    <TextButton
                        label="Enter a code"
                        onPress={() => navigation.navigate('EnterCode')}
                    />
                </SectionHeading>
                <ActiveDuelList profile={profile} />
            </ScrollBody>
        </Screen>
    );
}
