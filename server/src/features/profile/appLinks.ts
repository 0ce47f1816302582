import { missing } from '@classbook/core/refusal';
import type { App } from '../../http/feature';
import type { Parts } from '../../parts';

/** The files by which iOS and Android learn that share links may open the installed app. */
export function addAppLinks(app: App, { phoneApps = {} }: Parts): void {
  const { IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = phoneApps;
  const hidden = { schema: { hide: true } };
  app.get('/.well-known/apple-app-site-association', hidden, async () => {
    if (!IOS_APP_ID) throw missing('file');
    return { applinks: { details: [{ appIDs: [IOS_APP_ID], components: [{ '/': '/@*' }] }] } };
  });
  app.get('/.well-known/assetlinks.json', hidden, async () => {
    if (!ANDROID_CERT_SHA256) throw missing('file');
    const target = {
      namespace: 'android_app',
      package_name: ANDROID_PACKAGE,
      sha256_cert_fingerprints: [ANDROID_CERT_SHA256],
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });
}
