import { Router, type Request, type RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.js';
import { getText } from '../sites/input.js';
import { renderPage } from '../sites/rendering.js';
import { createSiteRouter } from '../sites/router.js';
import type { Site } from '../sites/site.js';
import type { Schemas } from '../types/api.js';
import { addFreezePageRoutes } from './freezeRoutes.js';
import { addLinkPageRoutes } from './linkRoutes.js';
import { TEXTS } from './texts.js';

const PUBLIC_SITE: Site = {
  directoryName: 'pages',
  basePath: '',
  cookiePrefix: 'jikapay_pages',
  title: '',
  viewData: {},
};

/** The first path segments that belong to the pages. Every other path is the API's. */
const PAGE_SEGMENTS = [
  'assets',
  'freeze',
  'delete-account',
  'r',
  'invitation',
  '.well-known',
];

/** The `lang` query parameter overrides the browser's preference. */
function getLanguage(request: Request): Schemas['Language'] {
  const language =
    getText(request.query, 'lang') || request.acceptsLanguages('ja', 'en');
  return language === 'ja' ? 'ja' : 'en';
}

function createPageRouter(dependencies: Dependencies): Router {
  const router = Router();
  addFreezePageRoutes(router, dependencies);
  addLinkPageRoutes(router, dependencies.config);
  router.get('/delete-account', (_request, response) =>
    renderPage(response, 'deleteAccount', {})
  );
  return router;
}

/** Serves the public web pages, which share the root of the API's address. */
export function createPublicPages(dependencies: Dependencies): RequestHandler {
  const { config } = dependencies;
  const siteRouter = createSiteRouter(
    config,
    PUBLIC_SITE,
    createPageRouter(dependencies)
  );
  return (request, response, next) => {
    const [, firstSegment = ''] = request.path.split('/');
    if (!PAGE_SEGMENTS.includes(firstSegment)) {
      next();
      return;
    }
    const language = getLanguage(request);
    response.locals.language = language;
    response.locals.texts = TEXTS[language];
    response.locals.supportUrl = config.SUPPORT_URL;
    siteRouter(request, response, next);
  };
}
