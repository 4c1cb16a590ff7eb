import type { CallableResults, OpenInvitation } from '@calebasse/core';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from './use-account';
import { type OnlineMutation, useOnlineMutation } from './use-online-mutation';

interface Invitations {
  openInvitations: OpenInvitation[];
  creation: OnlineMutation<void, CallableResults['createInvitation']>;
  cancellation: OnlineMutation<string>;
}

export const useInvitations = (): Invitations => {
  const { api } = useAccount();
  const { data, refetch } = useQuery({
    queryKey: ['invitations'],
    queryFn: () => api.call('listInvitations', {}),
    persister: undefined,
    staleTime: 0,
  });
  const creation = useOnlineMutation({
    mutationFn: () => api.call('createInvitation', {}),
    onSuccess: () => void refetch(),
  });
  const cancellation = useOnlineMutation({
    mutationFn: async (invitation_id: string) => {
      await api.call('cancelInvitation', { invitation_id });
      if (invitation_id === creation.data?.id) creation.reset();
      await refetch();
    },
  });
  return { openInvitations: data?.invitations ?? [], creation, cancellation };
};
