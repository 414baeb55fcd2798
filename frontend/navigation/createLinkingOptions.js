import { getStateFromPath } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { DUEL_PATHS, STACK_PATHS, TAB_PATHS } from '../../domain/appPaths';
import parseShareCode from '../../domain/input/parseShareCode';
import navigationRef from './navigationRef';

// The screen that Back leads to when a URL opens one of these directly.
const PARENT_SCREENS = {
    Leaderboard: 'Duel',
    LiveLobby: 'Duel',
    Timer: 'Duel',
    ScoreEntry: 'Duel',
    Classics: 'WorkoutEditor',
    ResetPassword: 'SignIn',
};

const parse = { shareCode: (text) => parseShareCode(text) ?? text };

const config = {
    initialRouteName: 'Root',
    screens: {
        Root: { screens: TAB_PATHS },
        ...STACK_PATHS,
        ...Object.fromEntries(
            Object.entries(DUEL_PATHS).map(([name, path]) => [name, { path, parse }]),
        ),
    },
};

function getStateWithParent(path, options) {
    // No screen takes a query, and chat apps append their own tracking parameters.
    const [pathname] = path.split(/[?#]/);
    const state = getStateFromPath(pathname.replace(/^\/?D\//, '/d/'), options);
    const [rootRoute, route] = state?.routes ?? [];
    const parentName = PARENT_SCREENS[route?.name];
    if (!parentName) return state;
    return { index: 2, routes: [rootRoute, { name: parentName, params: route.params }, route] };
}

// Athletes return from the chat by tapping the invitation again, which must not cover the start.
function shouldOpenLink(url) {
    const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : null;
    const isInSession = ['LiveLobby', 'Timer'].includes(route?.name);
    return !isInSession || route.params.shareCode !== parseShareCode(url);
}

export default function createLinkingOptions(linkOrigin) {
    return {
        prefixes: [Linking.createURL('/'), linkOrigin],
        config,
        getStateFromPath: getStateWithParent,
        filter: shouldOpenLink,
        // Unlike getInitialURL, this reports a link that restarts an app that Android has killed.
        getInitialURL: Linking.getLinkingURL,
    };
}
