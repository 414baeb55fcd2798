import { clearInitialURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashScreen from './frontend/components/common/CrashScreen';
import DialogHost from './frontend/components/common/DialogHost';
import ToastHost from './frontend/components/common/ToastHost';
import useIdlePreload from './frontend/hooks/useIdlePreload';
import useReducedMotionSetting from './frontend/hooks/useReducedMotionSetting';
import { ServicesContext } from './frontend/hooks/useServices';
import AppNavigator from './frontend/navigation/AppNavigator';
import KeyboardProvider from './frontend/platform/KeyboardProvider';
import useAppFonts from './frontend/platform/useAppFonts';
import { watchAppState } from './frontend/stores/appStateStore';
import { watchNetwork } from './frontend/stores/networkStore';
import { syncStoresWithStorage } from './frontend/stores/persistence/persistedStores';
import { useProfile, useSessionStatus, watchSession } from './frontend/stores/sessionStore';
import AccountSync from './frontend/sync/AccountSync';
import ReducedMotionContext from './frontend/theme/ReducedMotionContext';

// Android would mirror this English interface under a right-to-left system language.
const LEFT_TO_RIGHT = Platform.select({ android: { direction: 'ltr' } });

SplashScreen.preventAutoHideAsync();

function AppContent({ children }) {
    const areFontsReady = useAppFonts();
    const sessionStatus = useSessionStatus();
    const profile = useProfile();
    if (!areFontsReady || sessionStatus === 'restoring') return null;
    return (
        <>
            <StatusBar style="dark" />
            <AppNavigator onReady={SplashScreen.hide} />
            {profile && <AccountSync key={profile.id} profile={profile} />}
            {children}
            <ToastHost />
            <DialogHost />
        </>
    );
}

/**
 * The entry calls initializeBackend, then renders App with `services`: the `linkOrigin` of shared
 * links, an optional `notifier`, and an optional `SignInAccessory` component for the sign-in screens.
 */
export default function App({ services, children }) {
    const isMotionReduced = useReducedMotionSetting();
    useEffect(() => watchSession(), []);
    useEffect(() => watchNetwork(), []);
    useEffect(() => watchAppState(), []);
    useEffect(() => syncStoresWithStorage(), []);
    // Android can close the app and keep its process, which still holds the last link.
    useEffect(() => clearInitialURL, []);
    useIdlePreload();

    return (
        <ServicesContext value={services}>
            <ReducedMotionContext value={isMotionReduced}>
                <SafeAreaProvider style={LEFT_TO_RIGHT}>
                    <KeyboardProvider>
                        <ErrorBoundary
                            FallbackComponent={CrashScreen}
                            onError={SplashScreen.hide}
                            onReset={clearInitialURL}
                        >
                            <AppContent>{children}</AppContent>
                        </ErrorBoundary>
                    </KeyboardProvider>
                </SafeAreaProvider>
            </ReducedMotionContext>
        </ServicesContext>
    );
}
