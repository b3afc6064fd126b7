import type { FastifyInstance } from 'fastify';
import type { Settings } from '../../settings';

function addWellKnownFile(app: FastifyInstance, fileName: string, content: object): void {
  app.get(`/.well-known/${fileName}`, { schema: { hide: true } }, (_request, reply) =>
    reply.header('cache-control', 'public, max-age=3600').send(content),
  );
}

/** Serves the files that let iOS and Android open profile links in the app, for each platform that is configured. */
export function registerAppAssociationRoutes(app: FastifyInstance, settings: Settings): void {
  const { APP_BUNDLE_IDENTIFIER, APPLE_TEAM_ID, ANDROID_CERTIFICATE_FINGERPRINTS } = settings;
  if (APPLE_TEAM_ID) {
    addWellKnownFile(app, 'apple-app-site-association', {
      applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_BUNDLE_IDENTIFIER}`], components: [{ '/': '/@*' }] }] },
    });
  }
  if (ANDROID_CERTIFICATE_FINGERPRINTS.length > 0) {
    addWellKnownFile(app, 'assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_BUNDLE_IDENTIFIER,
          sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS.map((fingerprint) => fingerprint.toUpperCase()),
        },
      },
    ]);
  }
}
