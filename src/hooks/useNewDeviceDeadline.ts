import { useUser } from './useUser';

/** Returns the end of this device's new-device limits, or undefined if it has none. */
export function useNewDeviceDeadline(): string | undefined {
  const deadline = useUser().data?.newDeviceUntil;
  return deadline && Date.parse(deadline) > Date.now() ? deadline : undefined;
}
