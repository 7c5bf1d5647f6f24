import { androidAppLinks, appleAppLinks } from '@shared-compliance/contract/operations';

/** With no app configured each file names none, and links open in the browser. @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function appLinkRoutes({ handle }, { config: { iosAppId, androidAppId, androidFingerprints } }) {
  handle(appleAppLinks, async () => ({
    applinks: {
      details: iosAppId ? [{ appIDs: [iosAppId], components: [{ '/': '/sign-in' }, { '/': '/app/*' }] }] : [],
    },
  }));

  const target = {
    namespace: 'android_app',
    package_name: androidAppId,
    sha256_cert_fingerprints: androidFingerprints,
  };
  handle(androidAppLinks, async () =>
    androidAppId ? [{ relation: ['delegate_permission/common.handle_all_urls'], target }] : [],
  );
}
