import { useDraftStore } from './persistence/persistedStores';

/** Returns the settings for the draft `draftKey`. A rematch has its own; the others share one set. */
export function selectDuelSettings(state, draftKey) {
    return state[draftKey]?.duelSettings ?? state.duelSettings;
}

export function updateDuelSettings(draftKey, changes) {
    useDraftStore.setState((state) => {
        const draft = state[draftKey];
        const duelSettings = { ...selectDuelSettings(state, draftKey), ...changes };
        return draft?.duelSettings ? { [draftKey]: { ...draft, duelSettings } } : { duelSettings };
    });
}
