import type { Router } from 'express';
import type { Config } from '../config.js';
import { formatRequestAppLink } from '../modules/paymentRequests/serializer.js';
import { renderPage } from '../sites/rendering.js';
import { LINK_TEXTS } from './linkTexts.js';

/** With these files, iOS and Android open a request link in the app. */
function addAssociationRoutes(router: Router, config: Config): void {
  const { IOS_APP_ID, ANDROID_APP_ID, ANDROID_CERTIFICATE_FINGERPRINTS } =
    config;
  if (IOS_APP_ID) {
    router.get(
      '/.well-known/apple-app-site-association',
      (_request, response) => {
        const details = [
          { appIDs: [IOS_APP_ID], components: [{ '/': '/r/*' }] },
        ];
        response.json({ applinks: { details } });
      }
    );
  }
  if (ANDROID_APP_ID && ANDROID_CERTIFICATE_FINGERPRINTS) {
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: ANDROID_APP_ID,
            sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
          },
        },
      ]);
    });
  }
}

/** Serves what a shared link needs outside the app. */
export function addLinkPageRoutes(router: Router, config: Config): void {
  const viewData = {
    linkTexts: LINK_TEXTS,
    appStoreUrl: config.APP_STORE_URL,
    androidAppId: config.ANDROID_APP_ID,
  };

  // The token is not looked up, so neither a visitor nor a chat app's preview learns anything.
  router.get('/r/:token', (request, response) =>
    renderPage(response, 'link', {
      ...viewData,
      kind: 'request',
      appLink: formatRequestAppLink(encodeURIComponent(request.params.token)),
    })
  );
  router.get('/invitation', (_request, response) =>
    renderPage(response, 'link', { ...viewData, kind: 'invitation' })
  );
  addAssociationRoutes(router, config);
}
