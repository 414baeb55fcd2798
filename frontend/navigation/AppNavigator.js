import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, useMemo, useState } from 'react';
import useServices from '../hooks/useServices';
import SignIn from '../screens/0.1_SignIn';
import CreateAccount from '../screens/0.3_CreateAccount';
import ResetPassword from '../screens/0.4_ResetPassword';
import EnterCode from '../screens/2.4_EnterCode';
import { useSessionStatus } from '../stores/sessionStore';
import ReducedMotionContext from '../theme/ReducedMotionContext';
import { colors } from '../theme/tokens';
import createLinkingOptions from './createLinkingOptions';
import DuelRoute from './DuelRoute';
import lazyScreens from './lazyScreens';
import navigationRef from './navigationRef';
import RootRoute from './RootRoute';
import useStartupRedirects from './useStartupRedirects';

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const DOCUMENT_TITLE = {
    formatter: (options) => (options?.title ? `${options.title} · Chalkoff` : 'Chalkoff'),
};
const TIMER_OPTIONS = {
    title: 'Clock',
    orientation: 'all',
    gestureEnabled: false,
    autoHideHomeIndicator: true,
};

export default function AppNavigator({ onReady }) {
    const { linkOrigin } = useServices();
    const linking = useMemo(() => createLinkingOptions(linkOrigin), [linkOrigin]);
    const isSignedIn = useSessionStatus() === 'ready';
    const isMotionReduced = useContext(ReducedMotionContext);
    const [isMounted, setIsMounted] = useState(false);
    useStartupRedirects(isMounted && isSignedIn);

    function handleReady() {
        setIsMounted(true);
        onReady();
    }

    return (
        <NavigationContainer
            ref={navigationRef}
            linking={linking}
            theme={THEME}
            direction="ltr"
            documentTitle={DOCUMENT_TITLE}
            onReady={handleReady}
        >
            <Stack.Navigator
                screenOptions={{
                    headerShown: false,
                    orientation: 'portrait_up',
                    animation: isMotionReduced ? 'none' : 'default',
                }}
            >
                <Stack.Screen name="Root" component={RootRoute} />
                <Stack.Screen name="Duel" component={DuelRoute} />
                <Stack.Screen
                    name="Leaderboard"
                    component={lazyScreens.Leaderboard}
                    options={{ title: 'Leaderboard' }}
                />
                <Stack.Screen
                    name="EnterCode"
                    component={EnterCode}
                    options={{ title: 'Enter a code' }}
                />
                {isSignedIn ? (
                    <>
                        <Stack.Screen
                            name="GenerateWod"
                            component={lazyScreens.GenerateWod}
                            options={{ title: 'Generate WOD' }}
                        />
                        <Stack.Screen
                            name="WorkoutEditor"
                            component={lazyScreens.WorkoutEditor}
                            options={{ title: 'Build a workout' }}
                        />
                        <Stack.Screen
                            name="Classics"
                            component={lazyScreens.Classics}
                            options={{ title: 'Classics' }}
                        />
                        <Stack.Screen
                            name="LiveLobby"
                            component={lazyScreens.LiveLobby}
                            options={{ title: 'Live lobby' }}
                        />
                        <Stack.Screen
                            name="Timer"
                            component={lazyScreens.Timer}
                            options={TIMER_OPTIONS}
                        />
                        <Stack.Screen
                            name="ScoreEntry"
                            component={lazyScreens.ScoreEntry}
                            options={{ title: 'Your score' }}
                        />
                    </>
                ) : (
                    <>
                        <Stack.Screen
                            name="SignUp"
                            component={CreateAccount}
                            options={{ title: 'Create account' }}
                        />
                        <Stack.Screen
                            name="SignIn"
                            component={SignIn}
                            options={{ title: 'Sign in' }}
                        />
                        <Stack.Screen
                            name="ResetPassword"
                            component={ResetPassword}
                            options={{ title: 'Reset password' }}
                        />
                    </>
                )}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
