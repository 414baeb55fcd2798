import { screen } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';
import { restartNetwork, updatePreferences } from '../../backend/data';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import { launchApp, pressButton } from './support/app';
import { PROFILE } from './support/fakeBackend';
import { setNetworkType, suspendApp } from './support/fakeDevice';

test('a switch from Wi-Fi to cellular restarts the database connection', async () => {
    await launchApp();
    await setNetworkType('CELLULAR');

    expect(restartNetwork).toHaveBeenCalledTimes(1);
});

test('a long suspension restarts the database connection', async () => {
    await launchApp();
    await suspendApp(MINUTE_MS);

    expect(restartNetwork).toHaveBeenCalledTimes(1);
});

test.each([
    ['Try again', () => pressButton('Try again')],
    ['a return to the foreground', () => suspendApp(SECOND_MS)],
])('%s finds a connection that the system did not announce', async (_, triggerCheck) => {
    await launchApp();
    await setNetworkType('NONE');
    expect(screen.getByText('No connection')).toBeOnTheScreen();

    getNetworkStateAsync.mockResolvedValue({ type: 'WIFI', isConnected: true });
    await triggerCheck();
    expect(screen.queryByText('No connection')).not.toBeOnTheScreen();
});

test('a time zone that changed in the background reaches the profile', async () => {
    await launchApp();
    const offsetSpy = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-345);
    await suspendApp(MINUTE_MS);
    offsetSpy.mockRestore();

    expect(updatePreferences).toHaveBeenLastCalledWith(PROFILE.id, { utcOffsetMin: 345 });
});
