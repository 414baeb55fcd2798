// The "demo-" prefix stops the Firebase tools from contacting any real project.
export const PROJECT_ID = 'demo-chalkoff';
export const DEFAULT_BASE_PORT = 8100;

const SERVICE_NAMES = [
    'app',
    'auth',
    'firestore',
    'firestoreWebsocket',
    'functions',
    'hub',
    'logging',
    'eventarc',
    'tasks',
    'inbox',
];

/** Assigns consecutive ports from `basePort`, keyed by service name. */
export function getPorts(basePort) {
    return Object.fromEntries(SERVICE_NAMES.map((name, index) => [name, basePort + index]));
}

export function getFunctionsUrl(host, ports) {
    return `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`;
}
