import type { CallableRequest } from '@calebasse/core';
import { runTransaction } from '../../storage/firebase';
import { deleteProposal } from '../../storage/member-documents';
import { assertPlanOwner } from './week-access';

/** The owner declines a proposal, or its author withdraws it. */
export const dismissProposal = async (
  userId: string,
  { plan_id, proposal_id }: CallableRequest<'dismissProposal'>,
): Promise<void> => {
  if (!proposal_id.startsWith(`${userId}_`)) assertPlanOwner(userId, plan_id);
  await runTransaction(async (transaction) => deleteProposal(transaction, plan_id, proposal_id));
};
