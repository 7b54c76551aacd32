import type { RequestHandler } from 'express';
import { renderErrorPage } from '../sites/errorHandler.js';
import { ROLES, type Role } from '../types/role.js';
import { getOperatorSession } from './authentication.js';

type Rule = [pathPattern: RegExp, lowestRole: Role];

/** A page that is not listed is open to every operator. */
const PAGE_RULES: Rule[] = [
  [/^\/kyc-cases/, 'reviewer'],
  [/^\/audit-log/, 'administrator'],
  [/^\/(merchants|announcements)\/(new|.+\/edit)/, 'administrator'],
];

/** An action that is not listed needs an administrator. */
const ACTION_RULES: Rule[] = [
  [/^\/claims\//, 'support'],
  [/^\/users\/[^/]+\/suspend$/, 'support'],
  [/^\/transactions\/[^/]+\/inquire$/, 'support'],
  [/^\/discrepancies\/[^/]+\/resolve$/, 'support'],
  [/^\/(kyc-cases|transactions|users)\//, 'reviewer'],
];

function isPermitted(role: Role, method: string, path: string): boolean {
  const isPage = method === 'GET' || method === 'HEAD';
  // Express matches routes in any letter case.
  const rule = (isPage ? PAGE_RULES : ACTION_RULES).find(([pathPattern]) =>
    pathPattern.test(path.toLowerCase())
  );
  const lowestRole = rule?.[1] ?? (isPage ? 'support' : 'administrator');
  return ROLES.indexOf(role) >= ROLES.indexOf(lowestRole);
}

/** Refuses what the operator's role does not allow, and lets the views hide it. */
export const checkPermission: RequestHandler = (request, response, next) => {
  const { role } = getOperatorSession(request);
  response.locals.canOpen = (path: string) => isPermitted(role, 'GET', path);
  response.locals.canPost = (path: string) => isPermitted(role, 'POST', path);
  if (isPermitted(role, request.method, request.path)) {
    next();
    return;
  }
  renderErrorPage(response, 403, {
    heading: 'この操作の権限がありません',
    description: '操作は実行されていません。権限のある担当者にご依頼ください。',
  });
};
