import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

/** The files by which iOS and Android let the installed app open this server's `/app/` links. */
export const appLinks: FastifyPluginAsyncZod = async (server) => {
  const { IOS_APP_ID, ANDROID_APP_ID, ANDROID_CERT_SHA256 } = server.settings;
  const options = { config: { access: 'anyone' }, schema: { hide: true } } as const;

  if (IOS_APP_ID) {
    server.get('/.well-known/apple-app-site-association', options, async () => ({
      applinks: { details: [{ appIDs: [IOS_APP_ID], components: [{ '/': '/app/*' }] }] },
    }));
  }
  if (ANDROID_CERT_SHA256) {
    server.get('/.well-known/assetlinks.json', options, async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_APP_ID,
          sha256_cert_fingerprints: [ANDROID_CERT_SHA256],
        },
      },
    ]);
  }
};
