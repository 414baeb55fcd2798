import createLazyScreen from './createLazyScreen';

// Expo loads code that two chunks share before the first screen. Screens are therefore grouped so
// that each large library belongs to exactly one chunk.
const importAnimatedScreens = () => import('./chunks/animatedScreens');
const importFormScreens = () => import('./chunks/formScreens');

// In preload order: the clock and Score Entry must work once the signal has gone.
const lazyScreens = {
    Timer: createLazyScreen(importAnimatedScreens, 'Timer'),
    ScoreEntry: createLazyScreen(importFormScreens, 'ScoreEntry'),
    Leaderboard: createLazyScreen(importAnimatedScreens, 'Leaderboard'),
    GenerateWod: createLazyScreen(importAnimatedScreens, 'GenerateWod'),
    History: createLazyScreen(importAnimatedScreens, 'History'),
    WorkoutEditor: createLazyScreen(importFormScreens, 'WorkoutEditor'),
    Classics: createLazyScreen(importFormScreens, 'Classics'),
    LiveLobby: createLazyScreen(() => import('../screens/2.2_LiveLobby')),
    AthleteProfile: createLazyScreen(() => import('../screens/5_AthleteProfile')),
};

export default lazyScreens;

export async function preloadScreens() {
    for (const screen of Object.values(lazyScreens)) await screen.preload();
}
