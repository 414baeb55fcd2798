import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { DEFAULT_DEADLINE_HOURS, MIN_EXPECTED_ATHLETES } from '../../../domain/limits';
import { AMRAP, NO_EQUIPMENT } from '../../../domain/workouts/constants';
import watchExternalStorage from '../../platform/watchExternalStorage';
import checksummedStorage from './checksummedStorage';

// A change that makes stored state invalid requires a new version and a `migrate` option.
const STORAGE_FORMAT_VERSION = 1;

const deviceStores = [];
const accountStoreByName = new Map();

const getStorageKey = (scope, name) => `chalkoff:${scope}:${name}`;

function createPersistedStore(key, initialState) {
    return create(
        persist(() => initialState, {
            name: key,
            version: STORAGE_FORMAT_VERSION,
            storage: createJSONStorage(() => checksummedStorage),
            skipHydration: true,
            // Merging over the current state would carry one account's data into the next.
            merge: (storedState) => ({ ...initialState, ...storedState }),
        }),
    );
}

function createDeviceStore(name, initialState) {
    const store = createPersistedStore(getStorageKey('device', name), initialState);
    deviceStores.push(store);
    return store;
}

/** Creates a store whose state is saved separately for each account. */
function createAccountStore(name, initialState) {
    const store = createPersistedStore(getStorageKey(null, name), initialState);
    accountStoreByName.set(name, store);
    return store;
}

// Every persisted store is declared here, so that all are loaded before any screen reads one.
export const useDeviceStore = createDeviceStore('settings', {
    isMuted: false,
    pendingJoinCode: null,
    pendingJoinAt: null,
    lastProfileId: null,
});
export const useClockCheckpointStore = createDeviceStore('clock', {
    steadyTime: 0,
    correctionMs: 0,
});
export const useProfileStore = createAccountStore('profile', {
    profile: null,
    unsentPreferences: null,
});
export const useDuelCacheStore = createAccountStore('duels', { activeShareCodes: null, duels: {} });
export const useAttemptStore = createAccountStore('attempts', { attempts: {}, scoreDrafts: {} });
export const useOutboxStore = createAccountStore('outbox', { entries: {} });
export const useDraftStore = createAccountStore('drafts', {
    editorDraft: null,
    duelSettings: {
        deadlineHours: DEFAULT_DEADLINE_HOURS,
        expectedAthletes: MIN_EXPECTED_ATHLETES,
    },
    requestNonce: null,
    coachRequest: {
        equipment: [NO_EQUIPMENT],
        emphasis: 'cardio',
        format: AMRAP,
        durationSec: 12 * 60,
    },
    generatedWorkout: null,
});
export const useSeenStore = createAccountStore('seen', {
    announcedAwardIds: null,
    celebratedShareCodes: [],
});

export function loadDeviceStores() {
    return Promise.all(deviceStores.map((store) => store.persist.rehydrate()));
}

/** Switches every account store to the saved state of `profileId`, which is null when signed out. */
export function loadAccountStores(profileId) {
    return Promise.all(
        Array.from(accountStoreByName, ([name, store]) => {
            store.persist.setOptions({ name: getStorageKey(profileId, name) });
            return store.persist.rehydrate();
        }),
    );
}

export function eraseAccountStores(profileId) {
    const keys = Array.from(accountStoreByName.keys(), (name) => getStorageKey(profileId, name));
    return Promise.all(keys.map(checksummedStorage.removeItem));
}

/** Reloads a store that another instance of the app changed, so a later save cannot undo it. */
export function syncStoresWithStorage() {
    return watchExternalStorage((changedKey) => {
        [...deviceStores, ...accountStoreByName.values()]
            .find((store) => store.persist.getOptions().name === changedKey)
            ?.persist.rehydrate();
    });
}
