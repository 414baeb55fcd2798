import { existsSync } from 'node:fs';
import { cp, rm, writeFile } from 'node:fs/promises';
import bundleFunctions from './bundleFunctions.js';
import createAppConfig from './createAppConfig.cjs';
import exportWebBuild from './exportWebBuild.js';
import { resolveFromRoot, ROOT_DIRECTORY } from './paths.js';
import runExpo from './runExpo.js';

const REQUIRED_SETTINGS = [
    'EXPO_PUBLIC_FIREBASE_API_KEY',
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
    'EXPO_PUBLIC_LINK_HOST',
];

function getServerSettings(env) {
    const projectId = env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
    return {
        backendOrigins: [
            'https://firestore.googleapis.com',
            'https://identitytoolkit.googleapis.com',
            'https://securetoken.googleapis.com',
            projectId && `https://us-central1-${projectId}.cloudfunctions.net`,
        ].filter(Boolean),
        appId: createAppConfig('./assets').android.package,
        appleTeamId: env.CHALKOFF_APPLE_TEAM_ID,
        androidFingerprints:
            env.CHALKOFF_ANDROID_FINGERPRINTS?.split(/[,\s]+/).filter(Boolean) ?? [],
        minInstances: Number(env.CHALKOFF_WARM_INSTANCES || 0),
    };
}

if (existsSync(resolveFromRoot('.env'))) process.loadEnvFile(resolveFromRoot('.env'));
const missingNames = REQUIRED_SETTINGS.filter((name) => !process.env[name]);
if (missingNames.length > 0) {
    console.warn(
        `Not set: ${missingNames.join(', ')}. The built app will only report that. See docs/deploying.md.`,
    );
}

await rm(resolveFromRoot('dist'), { recursive: true, force: true });
// One process per platform, because much of an export is single-threaded.
await Promise.all([
    ...['ios', 'android'].map((platform) =>
        runExpo(['export', '--platform', platform, '--output-dir', `dist/${platform}`]),
    ),
    exportWebBuild({
        projectDirectory: ROOT_DIRECTORY,
        buildDirectory: resolveFromRoot('dist/web'),
    }),
]);

await bundleFunctions(resolveFromRoot('functions/index.js'), resolveFromRoot('functions/lib'));
await cp(resolveFromRoot('dist/web'), resolveFromRoot('functions/lib/web'), { recursive: true });
await writeFile(
    resolveFromRoot('functions/lib/settings.json'),
    JSON.stringify(getServerSettings(process.env)),
);
console.log('Built the web, iOS and Android bundles in dist/, and the server in functions/lib/.');
