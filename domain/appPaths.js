// URL paths by screen name, shared by the app's navigation and the server that answers a reload.
export const TAB_PATHS = { Home: '', History: 'history', Profile: 'profile' };

export const STACK_PATHS = {
    SignUp: 'sign-up',
    SignIn: 'sign-in',
    ResetPassword: 'reset-password',
    EnterCode: 'code',
    GenerateWod: 'generate',
    WorkoutEditor: 'build',
    Classics: 'build/classics',
};

export const DUEL_PATHS = {
    Duel: 'd/:shareCode',
    Leaderboard: 'd/:shareCode/leaderboard',
    LiveLobby: 'd/:shareCode/lobby',
    Timer: 'd/:shareCode/clock',
    ScoreEntry: 'd/:shareCode/score',
};

export const APP_SHELL_PATH = '/app-shell';
export const SERVICE_WORKER_PATH = '/service-worker.js';
export const FAVICON_PATH = '/favicon.png';
export const LINK_IMAGE_PATH = '/link-card.png';
