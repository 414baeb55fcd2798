// fakeBackend.js supplies the behaviour. The factories keep the Firebase SDK from loading.
jest.mock('../../../backend/data');
jest.mock('../../../backend/callables', () => ({
    createProfile: jest.fn(),
    createDuel: jest.fn(),
    generateWorkout: jest.fn(),
    deleteAccount: jest.fn(),
}));
jest.mock('../../../backend/auth/requestPasswordReset', () => jest.fn());
jest.mock('../../../backend/auth/signIn', () => jest.fn());
jest.mock('../../../backend/auth/signOut', () => jest.fn());
jest.mock('../../../backend/auth/signUp', () => jest.fn());
jest.mock('../../../backend/auth/watchProfileId', () => jest.fn());
