import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Eta } from 'eta';
import type { Response } from 'express';
import { getCookieOptions } from './cookies.js';
import { consumeFlash } from './flash.js';
import * as formatters from './formatters.js';
import { FIELD_ERROR_TEXTS } from './input.js';
import { getSearchPath, getSite, type Site } from './site.js';

export function createTemplateEngine(site: Site): Eta {
  const directories = getSearchPath(site, 'views');
  const eta = new Eta({ autoEscape: true, cache: true });
  eta.resolvePath = (viewName) => {
    const viewPath = directories
      .map((directory) => join(directory, `${viewName}.eta`))
      .find(existsSync);
    if (!viewPath) {
      throw new Error(`View ${viewName} is not in ${directories.join(' or ')}`);
    }
    return viewPath;
  };
  return eta;
}

/** Sends `<viewName>.eta`. A view reads `data`, `response.locals`, the site's `viewData` and the formatters from `it`. */
export function renderPage(
  response: Response,
  viewName: string,
  data: object
): void {
  const request = response.req;
  const { eta, basePath, title, viewData } = getSite(request);
  response.send(
    eta.render(viewName, {
      ...formatters,
      basePath,
      siteTitle: title,
      fieldErrorTexts: FIELD_ERROR_TEXTS,
      // These two set cookies, so they run only in a view that needs them.
      getCsrfToken: () =>
        (response.locals.csrfToken ??= request.csrfToken?.({
          cookieOptions: getCookieOptions(request),
        })),
      consumeFlash: () => consumeFlash(response),
      ...viewData,
      ...response.locals,
      ...data,
    })
  );
}
