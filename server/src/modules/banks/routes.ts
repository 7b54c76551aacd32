import type { Router } from 'express';
import {
  toSinglePage,
  type ApiRequest,
  type ApiResponse,
} from '../../http/operation.js';
import { searchBanks, searchBranches } from './directory.js';

export function addBankRoutes(router: Router): void {
  router.get(
    '/banks',
    (
      request: ApiRequest<'searchBanks'>,
      response: ApiResponse<'searchBanks'>
    ) => {
      response.json(toSinglePage(searchBanks(request.query.query ?? '')));
    }
  );

  router.get(
    '/banks/:bankCode/branches',
    (
      request: ApiRequest<'searchBranches'>,
      response: ApiResponse<'searchBranches'>
    ) => {
      response.json(
        toSinglePage(
          searchBranches(request.params.bankCode, request.query.query ?? '')
        )
      );
    }
  );
}
