import type { Request } from 'express';
import {
  loadPage,
  type Page,
  type PageKey,
  type PageRequest,
} from '../db/paging.js';
import { getText } from './input.js';

const CURSOR_PATTERN = /^\d{1,13}_[\w-]{1,36}$/;

/** Loads the page that the `cursor` query parameter names, or else the first. */
export function loadRequestedPage<Item extends PageKey>(
  request: Request,
  listItems: (pageRequest: PageRequest) => Promise<Item[]>
): Promise<Page<Item>> {
  const cursor = getText(request.query, 'cursor');
  return loadPage(CURSOR_PATTERN.test(cursor) ? { cursor } : {}, listItems);
}
