import { getStateFromPath } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { DUEL_PATHS, STACK_PATHS, TAB_PATHS } from '../../domain/appPaths';
import parseShareCode from '../../domain/input/parseShareCode';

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

/** A phone reports its launch link for the life of the process, so crash recovery must ignore it. */
export default function createLinkingOptions(linkOrigin, ignoresLaunchLink) {
    return {
        prefixes: [Linking.createURL('/'), linkOrigin],
        config,
        getStateFromPath: getStateWithParent,
        getInitialURL: ignoresLaunchLink ? () => null : Linking.getInitialURL,
    };
}
