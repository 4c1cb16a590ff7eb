import { type Cook, createCook, createCookWithWeek } from './backend';

export const addMember = async (owner: Cook, member: Cook) =>
  member.call('joinHousehold', await owner.call('createInvitation'));

export const createHousehold = async (memberProfile: object = {}) => {
  const [owner, member] = await Promise.all([createCookWithWeek(), createCook(memberProfile)]);
  await addMember(owner, member);
  return { owner, member };
};
