import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import type { Response } from 'express';
import { getCookieOptions } from './cookies.js';
import { consumeFlash } from './flash.js';
import * as formatters from './formatters.js';
import { LABELS } from './labels.js';

const eta = new Eta({
  views: fileURLToPath(new URL('../../console/views', import.meta.url)),
  autoEscape: true,
  cache: true,
});

/** Sends `console/views/<viewName>.eta`. A view reads `data`, the formatters and the labels from `it`. */
export function renderPage(
  response: Response,
  viewName: string,
  data: object
): void {
  const request = response.req;
  response.send(
    eta.render(viewName, {
      ...formatters,
      ...response.locals,
      labels: LABELS,
      operatorName: request.operatorSession?.username,
      csrfToken: request.csrfToken?.({
        cookieOptions: getCookieOptions(request),
      }),
      flash: consumeFlash(response),
      ...data,
    })
  );
}
