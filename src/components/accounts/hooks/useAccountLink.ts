import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readData, readItems } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useRuntime } from '../../../hooks/useRuntime';
import type { LinkedAccount, Schemas } from '../../../types/api';

type AccountLink = Schemas['AccountLink'];

type LinkTarget = Schemas['BankAccountInput'] | { accountId: string };

const RESULT_POLL_INTERVAL_MS = 2000;

/** The result comes from the server, which asks the bank. The deep link only prompts the question. */
export function useAccountLink(id: string): UseQueryResult<AccountLink> {
  const { api, queryClient } = useRuntime();

  async function fetchLink(): Promise<AccountLink> {
    const link = await readData(
      api.GET('/account-links/{id}', { params: { path: { id } } })
    );
    if (link.status !== 'pending') {
      // The result shows the account, whose cached status is still `linking`.
      await queryClient.invalidateQueries({ queryKey: queryKeys.accounts });
    }
    return link;
  }

  return useQuery({
    queryKey: queryKeys.accountLink(id),
    queryFn: fetchLink,
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending' && RESULT_POLL_INTERVAL_MS,
  });
}

export function useOpenBankPage(): UseMutationResult<void, Error, AccountLink> {
  const { services, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (link) =>
      services.browser.openAuthorization(link.authorizationUrl),
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.allAccountLinks }),
  });
}

/** Its variable is the id of the account that is being linked. */
export function useCancelLink(): UseMutationResult<
  LinkedAccount[],
  Error,
  string
> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (id) =>
      readItems(
        api.POST('/accounts/{id}/cancel-link', { params: { path: { id } } })
      ),
    onSuccess: (accounts) =>
      queryClient.setQueryData(queryKeys.accounts, accounts),
  });
}

/** Starts the bank's authorization for new account details, or again for a listed account. Leaving the screen meanwhile cancels it. */
export function useStartLink(): UseMutationResult<
  AccountLink,
  Error,
  LinkTarget
> {
  const { api, queryClient } = useRuntime();
  const navigation = useRootNavigation();
  const bankPage = useOpenBankPage();
  const cancellation = useCancelLink();

  function requestLink(target: LinkTarget): Promise<AccountLink> {
    return 'accountId' in target
      ? readData(
          api.POST('/accounts/{id}/relink', {
            params: { path: { id: target.accountId } },
          })
        )
      : readData(api.POST('/accounts/link', { body: target }));
  }

  function showLink(link: AccountLink): void {
    queryClient.setQueryData(queryKeys.accountLink(link.id), link);
    queryClient.invalidateQueries({ queryKey: queryKeys.accounts });
    navigation.navigate('LinkResult', { linkId: link.id });
    bankPage.mutate(link);
  }

  return useMutation({
    mutationFn: requestLink,
    onSuccess: (link) =>
      navigation.isFocused()
        ? showLink(link)
        : cancellation.mutate(link.accountId),
  });
}
