import Constants from 'expo-constants';

export default function getRunnerOrigin() {
    return `http://${Constants.expoConfig.hostUri}`;
}
