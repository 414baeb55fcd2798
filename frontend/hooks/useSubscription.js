import { useCallback, useSyncExternalStore } from 'react';
import { useIsOnline } from '../stores/networkStore';

const INITIAL_STATE = { data: undefined, isOffline: false };
const subscriptionsByWatcher = new Map();

function getSubscriptions(watcher) {
    if (!subscriptionsByWatcher.has(watcher)) subscriptionsByWatcher.set(watcher, new Map());
    return subscriptionsByWatcher.get(watcher);
}

function startSubscription(watcher, params) {
    const subscription = { state: INITIAL_STATE, listeners: new Set() };
    subscription.stop = watcher(params, (update) => {
        subscription.state = { ...subscription.state, ...update };
        subscription.listeners.forEach((listener) => listener());
    });
    return subscription;
}

function addListener(watcher, key, listener) {
    const subscriptions = getSubscriptions(watcher);
    if (!subscriptions.has(key)) {
        subscriptions.set(key, startSubscription(watcher, JSON.parse(key)));
    }

    const { listeners, stop } = subscriptions.get(key);
    listeners.add(listener);
    return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        stop();
        subscriptions.delete(key);
    };
}

/**
 * Runs a backend/data `watcher` while mounted; null `params` disables it. Components with equal
 * arguments share one listener. `data` is undefined until the server answers, and is kept offline.
 */
export default function useSubscription(watcher, params) {
    const key = params ? JSON.stringify(params) : null;
    const subscribe = useCallback(
        (listener) => (key ? addListener(watcher, key, listener) : () => {}),
        [watcher, key],
    );
    const { data, isOffline } = useSyncExternalStore(
        subscribe,
        () => getSubscriptions(watcher).get(key)?.state ?? INITIAL_STATE,
    );
    const isOnline = useIsOnline();
    return { data, isOffline: isOffline || !isOnline };
}
