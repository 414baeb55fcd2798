export const MIN_PASSWORD_LENGTH = 8;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function normalizeEmail(text) {
    return text
        .replace(/\p{Cf}/gu, '')
        .trim()
        .toLowerCase();
}

/** Returns a user-facing error message for `text`, or null when it is a plausible address. */
export function validateEmail(text) {
    const email = normalizeEmail(text);
    const isPlausible = email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
    return isPlausible ? null : 'Enter your email, like name@example.com.';
}

export function validateNewPassword(password) {
    return password.length >= MIN_PASSWORD_LENGTH
        ? null
        : `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
}
