import cookieParser from 'cookie-parser';
import express, { Router } from 'express';
import helmet from 'helmet';
import type { Config } from '../config.js';
import { listHmacKeys } from '../crypto.js';
import { createNotFoundError } from '../errors.js';
import { disableCaching } from '../http/cacheControl.js';
import { MAX_BODY_BYTES } from '../http/requestValidator.js';
import { createCsrfProtection } from './csrf.js';
import { renderError } from './errorHandler.js';
import { createTemplateEngine } from './rendering.js';
import { getSearchPath, type Site } from './site.js';

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: "'self'",
    baseUri: "'none'",
    formAction: "'self'",
    frameAncestors: "'none'",
    objectSrc: "'none'",
  },
};

/**
 * Serves the site's assets and `pageRouter`, with security headers, form
 * parsing, CSRF protection and error pages. Mount it at `site.basePath`.
 */
export function createSiteRouter(
  config: Config,
  site: Site,
  pageRouter: Router
): Router {
  const requestSite = { ...site, eta: createTemplateEngine(site) };
  const router = Router();
  router.use((request, _response, next) => {
    request.site = requestSite;
    next();
  });
  router.use(helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }));
  for (const assetDirectory of getSearchPath(site, 'assets')) {
    router.use('/assets', express.static(assetDirectory));
  }
  router.use(disableCaching);
  router.use(cookieParser(listHmacKeys(config)));
  router.use(express.urlencoded({ limit: MAX_BODY_BYTES }));
  router.use(createCsrfProtection(config, site));
  router.use(pageRouter);
  router.use((request) => {
    throw createNotFoundError('Page', request.path);
  });
  router.use(renderError);
  return router;
}
