const zustand = jest.requireActual('zustand');

const resetFunctions = [];

/** Zustand's `create`, which also registers the store for resetStores. */
export function create(createState) {
    return zustand.create((setState, getState, store) => {
        // This `setState` is below the persist middleware, so a reset leaves AsyncStorage intact.
        resetFunctions.push(() => setState(store.getInitialState(), true));
        return createState(setState, getState, store);
    });
}

export function resetStores() {
    resetFunctions.forEach((resetStore) => resetStore());
}
