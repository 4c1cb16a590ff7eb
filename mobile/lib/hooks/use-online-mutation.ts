import {
  type UseMutationOptions,
  type UseMutationResult,
  useMutation,
} from '@tanstack/react-query';
import { isDroppedRequest } from '../api/errors';
import { assertHasNetwork } from '../platform/network';

type OnlineMutationOptions<Result, Variables> = Omit<
  UseMutationOptions<Result, Error, Variables>,
  'mutationFn'
> & {
  mutationFn: (variables: Variables) => Promise<Result>;
};

export type OnlineMutation<Variables = void, Result = void> = UseMutationResult<
  Result,
  Error,
  Variables
>;

/**
 * An action that needs a connection. A dropped request is sent once more with the same variables,
 * so `mutationFn` must be idempotent.
 */
export const useOnlineMutation = <Result, Variables = void>(
  options: OnlineMutationOptions<Result, Variables>,
): OnlineMutation<Variables, Result> =>
  useMutation({
    retry: (failureCount, error) => failureCount < 1 && isDroppedRequest(error),
    networkMode: 'always',
    ...options,
    mutationFn: async (variables) => {
      await assertHasNetwork();
      return options.mutationFn(variables);
    },
  });
