import { build } from 'esbuild';
import createFunctions from '../../functions/createFunctions.js';

const functions = createFunctions();

test.each(['onDuelUpdated', 'onParticipantCreated', 'onScoreWritten', 'onPresenceWritten'])(
    '%s is deployed with retries',
    (name) => {
        expect(functions[name].__endpoint.eventTrigger.retry).toBe(true);
    },
);

test('the sweep is scheduled every minute', () => {
    expect(functions.scheduledSweep.__endpoint.scheduleTrigger.schedule).toBe('every 1 minutes');
});

test('a cold start loads no handler, and no package but firebase-functions', async () => {
    const entryPath = 'functions/createFunctions.js';
    const { metafile } = await build({
        entryPoints: [entryPath],
        bundle: true,
        platform: 'node',
        packages: 'external',
        metafile: true,
        write: false,
    });
    const listStaticImports = (modulePath) =>
        (metafile.inputs[modulePath]?.imports ?? [])
            .filter(({ kind }) => kind === 'import-statement')
            .flatMap(({ path }) => [path, ...listStaticImports(path)]);

    const importPaths = listStaticImports(entryPath);
    expect(importPaths.filter((path) => !path.startsWith('firebase-functions/'))).toEqual([
        'functions/callables/createUserError.js',
    ]);
});
