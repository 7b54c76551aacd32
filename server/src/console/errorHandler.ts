import type { NextFunction, Request, Response } from 'express';
import { ApiError } from '../errors.js';
import { ERROR_STATUSES } from '../http/errorStatuses.js';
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

const ERROR_TEXTS: Record<number, ErrorText> = {
  403: {
    heading: 'フォームの有効期限が切れました',
    description:
      '操作は実行されていません。ページを開き直して、やり直してください。',
  },
  404: {
    heading: 'ページが見つかりません',
    description: 'アドレスが正しいかご確認ください。',
  },
  429: {
    heading: 'ログインを一時的に制限しています',
    description: '失敗が続いたためです。15分後にもう一度お試しください。',
  },
  500: {
    heading: 'エラーが発生しました',
    description:
      '操作が完了している場合があります。現在の状態を確認してから、やり直してください。',
  },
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
  renderPage(response.status(status), 'error', {
    ...(ERROR_TEXTS[Math.min(status, 500)] ?? INVALID_REQUEST_TEXT),
    requestId: response.get('X-Request-Id'),
  });
}
