import { createStore } from 'zustand/vanilla';
import signIn from '../../../backend/auth/signIn';
import signOut from '../../../backend/auth/signOut';
import signUp from '../../../backend/auth/signUp';
import watchProfileId from '../../../backend/auth/watchProfileId';
import * as callables from '../../../backend/callables';
import * as data from '../../../backend/data';
import {
    buildAmrapWorkout,
    buildDuel,
    buildParticipant,
    buildProfile,
    buildScore,
} from '../../support/fixtures';

// An in-memory server with one account and at most one duel. It enforces no rules.

export const PROFILE = buildProfile();
export const SHARE_CODE = buildDuel().shareCode;

const HOST_PARTICIPANT = buildParticipant({ profileId: 'host', name: 'Mika' });
const OWN_PARTICIPANT = buildParticipant({ profileId: PROFILE.id, name: PROFILE.displayName });

const server = createStore(() => ({
    isReachable: true,
    signedInProfileId: PROFILE.id,
    profile: PROFILE,
    badgeAwards: [],
    results: [],
    duel: null,
    participants: [],
    scores: [],
    scoreDetails: [],
    presence: [],
    heartbeats: [],
}));

export const updateServer = server.setState;

export function seedPublicDuel(overrides) {
    updateServer({ duel: buildDuel(overrides), participants: [HOST_PARTICIPANT] });
}

export function seedJoinedDuel(overrides) {
    updateServer({ duel: buildDuel(overrides), participants: [HOST_PARTICIPANT, OWN_PARTICIPANT] });
}

export function buildLobbyFields() {
    return { status: 'live', liveSessionId: 'session', liveOpenedAt: Date.now() };
}

export function updateDuel(fields) {
    updateServer(({ duel }) => ({ duel: { ...duel, ...fields } }));
}

/** Reports `selectValue(state)` asynchronously, and again whenever it changes. */
function watchValue(selectValue, onChange) {
    let previousJson;
    function reportChange() {
        const value = selectValue(server.getState());
        const json = JSON.stringify(value);
        if (json !== previousJson) Promise.resolve(value).then(onChange);
        previousJson = json;
    }
    reportChange();
    return server.subscribe(reportChange);
}

function mockWatcher(watcher, selectData) {
    const selectUpdate = (state, params) =>
        state.isReachable
            ? { data: selectData(state, params), isOffline: false }
            : { isOffline: true };
    watcher.mockImplementation((params, onUpdate) =>
        watchValue((state) => selectUpdate(state, params), onUpdate),
    );
}

function mockWatchers() {
    mockWatcher(data.watchProfile, ({ profile }) => profile);
    mockWatcher(data.watchBadgeAwards, ({ badgeAwards }) => badgeAwards);
    mockWatcher(data.watchRecentResults, ({ results }, { winsOnly }) =>
        results.filter(({ outcome }) => !winsOnly || outcome === 'win'),
    );
    mockWatcher(data.watchActiveShareCodes, ({ participants }, { profileId }) =>
        participants.some((row) => row.profileId === profileId && row.active) ? [SHARE_CODE] : [],
    );
    mockWatcher(data.watchDuel, ({ duel }, { shareCode }) =>
        shareCode === SHARE_CODE ? duel : null,
    );
    mockWatcher(data.watchDuels, ({ duel }) => (duel ? [duel] : []));
    mockWatcher(data.watchParticipants, ({ participants }) => participants);
    mockWatcher(data.watchScores, ({ scores }) => scores);
    mockWatcher(data.watchScoreDetails, ({ scoreDetails }, { profileIds }) =>
        scoreDetails.filter(({ profileId }) => profileIds?.includes(profileId) ?? true),
    );
    mockWatcher(data.watchPresence, ({ presence }) => presence);
    mockWatcher(
        data.watchHeartbeat,
        ({ heartbeats }, { profileId }) =>
            heartbeats.find((heartbeat) => heartbeat.profileId === profileId) ?? null,
    );
    mockWatcher(data.watchHeartbeats, ({ heartbeats }) => heartbeats);
    watchProfileId.mockImplementation((onChange) =>
        watchValue(({ signedInProfileId }) => signedInProfileId, onChange),
    );
}

function mockRequest(operation, handleRequest = () => {}) {
    operation.mockImplementation(async (...args) => {
        if (!server.getState().isReachable) {
            throw Object.assign(new Error('The server is unreachable.'), { code: 'unavailable' });
        }
        return handleRequest(...args);
    });
}

function mockAccountRequests() {
    mockRequest(signIn, () => updateServer({ signedInProfileId: PROFILE.id }));
    mockRequest(signUp, () => updateServer({ signedInProfileId: PROFILE.id, profile: null }));
    mockRequest(signOut, () => updateServer({ signedInProfileId: null }));
    mockRequest(callables.createProfile, (fields) =>
        updateServer({ profile: buildProfile(fields) }),
    );
    mockRequest(callables.deleteAccount, () => updateServer({ profile: null }));
    mockRequest(data.clearPushToken);
    mockRequest(data.isProfileDeleted, () => server.getState().profile === null);
    mockRequest(data.updatePreferences, (profileId, preferences) =>
        updateServer(({ profile }) => ({ profile: { ...profile, ...preferences } })),
    );
}

function mockDuelRequests() {
    mockRequest(callables.generateWorkout, () => ({ workout: buildAmrapWorkout() }));
    mockRequest(callables.createDuel, ({ workout }) => {
        seedJoinedDuel({ workout, hostId: PROFILE.id });
        return { shareCode: SHARE_CODE };
    });
    mockRequest(data.joinDuel, () =>
        updateServer({ participants: [HOST_PARTICIPANT, OWN_PARTICIPANT] }),
    );
    mockRequest(data.deleteDuel, () => updateServer({ duel: null, participants: [] }));
    mockRequest(data.deliverScore, ({ profileId, result, submissionId }) => {
        updateServer(({ duel, scores }) => ({
            scores: [...scores, buildScore({ duel, profileId, result, submissionId })],
        }));
        return 'delivered';
    });
}

function mockLobbyRequests() {
    mockRequest(data.openLobby, () => {
        updateDuel(buildLobbyFields());
        return server.getState().duel.liveSessionId;
    });
    mockRequest(data.closeLobby, () =>
        updateDuel({ status: 'open', liveSessionId: null, liveOpenedAt: null }),
    );
    mockRequest(data.startLiveSession, (shareCode, liveStartAt) => updateDuel({ liveStartAt }));
    mockRequest(data.writePresence, ({ profileId }, progress) =>
        updateServer({
            presence: [{ profileId, rounds: 0, finishSec: null, done: false, ...progress }],
        }),
    );
    mockRequest(data.leaveLobby, () => updateServer({ presence: [] }));
    mockRequest(data.writeHeartbeat);
    mockRequest(data.sampleServerTime, (profileId, getDeviceTime) => ({
        sentAt: getDeviceTime(),
        serverTime: Date.now(),
        acknowledgedAt: getDeviceTime(),
    }));
}

export function resetBackend() {
    updateServer(server.getInitialState());
    mockWatchers();
    mockAccountRequests();
    mockDuelRequests();
    mockLobbyRequests();
}
