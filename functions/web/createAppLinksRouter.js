import { Router } from 'express';

/** Serves the files with which iOS and Android verify that duel links may open the app. */
export default function createAppLinksRouter({ appId, appleTeamId, androidFingerprints }) {
    const appleApp = { appIDs: [`${appleTeamId}.${appId}`], components: [{ '/': '/d/*' }] };
    const androidApp = {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
            namespace: 'android_app',
            package_name: appId,
            sha256_cert_fingerprints: androidFingerprints,
        },
    };

    return Router()
        .get('/apple-app-site-association', (request, response) => {
            response.json({ applinks: { details: appleTeamId ? [appleApp] : [] } });
        })
        .get('/assetlinks.json', (request, response) => {
            response.json(androidFingerprints.length > 0 ? [androidApp] : []);
        });
}
