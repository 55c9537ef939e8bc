import { useMutation } from "@tanstack/react-query";

import { useServices } from "@/contexts/services-context";
import type { ServerAddressError } from "@/lib/server-address";
import { useStoreDispatch, useStoreSelector } from "@/store/hooks";
import { connectToServer } from "@/store/thunks/sign-in";

type ServerAddress = {
  serverUrl: string | null;
  /** False when the address was fixed at build time. */
  isEditable: boolean;
  isChecking: boolean;
  error: ServerAddressError | null;
  clearError: () => void;
  /** Resolves to whether the address was accepted. */
  submit: (address: string) => Promise<boolean>;
};

export function useServerAddress(): ServerAddress {
  const { server } = useServices();
  const dispatch = useStoreDispatch();
  const serverUrl = useStoreSelector((state) => state.session.serverUrl);
  const {
    data: error = null,
    isPending,
    mutateAsync,
    reset,
  } = useMutation({
    mutationFn: (address: string) => dispatch(connectToServer(address)),
  });

  return {
    serverUrl,
    isEditable: server.url === null,
    isChecking: isPending,
    error,
    clearError: () => {
      if (error !== null) reset();
    },
    submit: async (address) => !isPending && (await mutateAsync(address)) === null,
  };
}
