const NO_CONNECTION = 'Can’t reach Chalkoff. Check your connection and try again.';
const WRONG_CREDENTIALS = 'That email and password don’t match.';

const MESSAGE_BY_CODE = {
    'auth/email-already-in-use': 'That email already has an account. Sign in instead.',
    'auth/invalid-credential': WRONG_CREDENTIALS,
    'auth/user-not-found': WRONG_CREDENTIALS,
    'auth/wrong-password': WRONG_CREDENTIALS,
    'auth/invalid-email': 'That doesn’t look like an email address.',
    'auth/weak-password': 'Choose a stronger password.',
    'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
    'auth/too-many-requests': 'Too many tries. Wait a few minutes, or reset your password.',
    'auth/user-disabled': 'This account has been disabled.',
    'auth/network-request-failed': NO_CONNECTION,
    // The Functions SDK reports a failed request as 'internal'.
    'functions/internal': NO_CONNECTION,
    'functions/unavailable': NO_CONNECTION,
    'functions/deadline-exceeded': NO_CONNECTION,
    'deadline-exceeded': NO_CONNECTION,
    unavailable: NO_CONNECTION,
};

/** Returns the user-facing message for an `error` thrown by any backend operation. */
export default function describeError(error) {
    return (
        error.details?.userMessage ??
        MESSAGE_BY_CODE[error.code] ??
        'Something went wrong. Please try again.'
    );
}
