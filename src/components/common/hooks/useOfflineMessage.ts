import { createContext, useContext, useLayoutEffect } from 'react';

export const OfflineMessageContext = createContext<
  (message: string | undefined) => void
>(() => undefined);

/** Replaces the offline banner's text while `message` is defined. */
export function useOfflineMessage(message: string | undefined): void {
  const setMessage = useContext(OfflineMessageContext);
  useLayoutEffect(() => {
    setMessage(message);
    return () => setMessage(undefined);
  }, [setMessage, message]);
}
