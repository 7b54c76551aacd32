import type { NextFunction, Request, Response } from 'express';
import { ApiError } from '../errors.js';
import { ERROR_STATUSES } from '../http/errorStatuses.js';
import { formatRetryDelay } from './formatters.js';
import { renderPage } from './rendering.js';

interface ErrorText {
  heading: string;
  description: string;
}

const INVALID_REQUEST_TEXT: ErrorText = {
  heading: '送信内容を読み取れませんでした',
  description:
    '操作は実行されていません。入力内容と長さを確認して、やり直してください。',
};

const EXPIRED_FORM_TEXT: ErrorText = {
  heading: 'フォームの有効期限が切れました',
  description:
    '操作は実行されていません。ページを開き直して、やり直してください。',
};

const NOT_FOUND_TEXT: ErrorText = {
  heading: 'ページが見つかりません',
  description: 'アドレスが正しいかご確認ください。',
};

const SERVER_ERROR_TEXT: ErrorText = {
  heading: 'エラーが発生しました',
  description:
    '操作が完了している場合があります。現在の状態を確認してから、やり直してください。',
};

function getErrorStatus(error: unknown): number {
  if (error instanceof ApiError) {
    return ERROR_STATUSES[error.code];
  }
  // The body parser and the CSRF check set `status`.
  return error instanceof Error && 'status' in error
    ? Number(error.status)
    : 500;
}

function getErrorText(error: unknown, status: number): ErrorText {
  if (status >= 500) {
    return SERVER_ERROR_TEXT;
  }
  if (error instanceof ApiError && error.details.retryAfterSeconds) {
    return {
      heading: '操作を一時的に制限しています',
      description: `回数の上限に達したためです。${formatRetryDelay(error.details.retryAfterSeconds)}後にもう一度お試しください。`,
    };
  }
  if (status === 403) {
    return EXPIRED_FORM_TEXT;
  }
  return status === 404 ? NOT_FOUND_TEXT : INVALID_REQUEST_TEXT;
}

export function renderErrorPage(
  response: Response,
  status: number,
  errorText: ErrorText
): void {
  renderPage(response.status(status), 'error', {
    ...errorText,
    requestId: response.get('X-Request-Id'),
  });
}

export function renderError(
  error: unknown,
  request: Request,
  response: Response,
  _next: NextFunction
): void {
  const status = getErrorStatus(error);
  if (status >= 500) {
    request.log.error({ error }, 'Request failed');
  }
  renderErrorPage(response, status, getErrorText(error, status));
}
