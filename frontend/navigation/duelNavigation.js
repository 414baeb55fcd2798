import { StackActions } from '@react-navigation/native';
import navigationRef from './navigationRef';

// Links can stack several duels. React Navigation's own popTo matches by screen name alone, and
// would reuse one duel's clock or score form for another.
function dispatchToDuelScreen(name, shareCode, createFallbackAction) {
    const { routes } = navigationRef.getRootState();
    const index = routes.findLastIndex(
        (route) => route.name === name && route.params.shareCode === shareCode,
    );
    const popCount = routes.length - 1 - index;
    if (index === -1) navigationRef.dispatch(createFallbackAction(name, { shareCode }));
    else if (popCount > 0) navigationRef.dispatch(StackActions.pop(popCount));
}

/** Returns to the duel's screen `name` if it is in the stack, and otherwise pushes it. */
export function openDuelScreen(name, shareCode) {
    dispatchToDuelScreen(name, shareCode, StackActions.push);
}

/** Like openDuelScreen, but always removes the current screen. */
export function switchToDuelScreen(name, shareCode) {
    dispatchToDuelScreen(name, shareCode, StackActions.replace);
}
