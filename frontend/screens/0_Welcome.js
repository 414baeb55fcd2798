import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';
import FeatureList from '../components/0_welcome/FeatureList';
import SignInAccessorySlot from '../components/0_welcome/SignInAccessorySlot';
import WelcomeClock from '../components/0_welcome/WelcomeClock';
import ActionBar from '../components/common/ActionBar';
import Button from '../components/common/Button';
import HeroLayout from '../components/common/HeroLayout';
import layout from '../theme/layout';

export default function Welcome({ navigation }) {
    const actions = (
        <ActionBar>
            <Button
                label="Create account"
                icon={ArrowRight}
                onPress={() => navigation.navigate('SignUp')}
            />
            <View style={layout.buttonRow}>
                <Button
                    label="Sign in"
                    tone="tonal"
                    style={layout.fill}
                    onPress={() => navigation.navigate('SignIn')}
                />
                <Button
                    label="Enter a code"
                    tone="tonal"
                    style={layout.fill}
                    onPress={() => navigation.navigate('EnterCode')}
                />
            </View>
        </ActionBar>
    );
    return (
        <HeroLayout
            headline={'Same workout.\nOne winner.'}
            summary="Duel your friends from any gym, garage or hotel room."
            footer={actions}
        >
            <WelcomeClock />
            <FeatureList />
            <SignInAccessorySlot />
        </HeroLayout>
    );
}
