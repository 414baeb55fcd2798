export const SAMPLE_ATHLETE_NAMES = ['Mika', 'Jo', 'Tess', 'Sam'];

export function getSampleCredentials(name) {
    return { email: `${name.toLowerCase()}@example.com`, password: 'chalk-and-iron' };
}
