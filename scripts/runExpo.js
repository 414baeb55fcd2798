import { execa } from 'execa';
import { ROOT_DIRECTORY } from './paths.js';

/** Runs the Expo CLI with `args`, without contacting Expo's servers. */
export default function runExpo(args, { env, ...options } = {}) {
    return execa('expo', args, {
        cwd: ROOT_DIRECTORY,
        preferLocal: true,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
        stdin: 'ignore',
        stderr: 'inherit',
        ...options,
    });
}
