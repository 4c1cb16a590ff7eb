import { addDays } from '@calebasse/core';
import { expect, test } from 'vitest';
import { createCook, createCookWithWeek, readSlots, WEEK_START } from '../support/backend';
import { readQuota, setQuotaCount } from '../support/quotas';

const askTantie = (cook, text = 'Quick dinner tonight', fields = {}) =>
  cook.call('assistantReply', { text, locale: 'en', today: WEEK_START, ...fields });

const createCookWithCount = async (...quotaParameters) => {
  const cook = await createCook();
  await setQuotaCount('assistant', cook, ...quotaParameters);
  return cook;
};

test('a message of 501 characters is refused', async () => {
  await expect(askTantie(await createCook(), 'a'.repeat(501))).rejects.toThrow('invalid-argument');
});

test('six simultaneous requests from a count of 47 admit exactly three', async () => {
  const cook = await createCookWithCount(47);
  const replies = await Promise.all(Array.from({ length: 6 }, () => askTantie(cook)));
  expect(replies.map(({ status }) => status).sort()).toEqual([
    'ok',
    'ok',
    'ok',
    'resting',
    'resting',
    'resting',
  ]);
});

test('another date and time zone do not reset the limit', async () => {
  const reply = await askTantie(await createCookWithCount(50), 'Light meal', {
    today: addDays(WEEK_START, 9),
    utc_offset_minutes: 840,
  });
  expect(reply.status).toBe('resting');
});

test('a time zone where midnight is near does not shorten the next window', async () => {
  const cook = await createCookWithCount(50, Date.now() - 1);
  const minutesToUtcMidnight = 1440 - (Math.floor(Date.now() / 60_000) % 1440);
  const utc_offset_minutes = ((minutesToUtcMidnight - 5 + 720) % 1440) - 720;
  await askTantie(cook, 'Light meal', { utc_offset_minutes });
  expect((await readQuota('assistant', cook)).resets_at.toMillis() - Date.now()).toBeGreaterThan(
    22 * 3_600_000,
  );
});

test('an allergic reaction is answered past the limit', async () => {
  const reply = await askTantie(
    await createCookWithCount(50),
    'my son ate peanuts, his lips are swelling and he cannot breathe',
  );
  expect(reply).toMatchObject({ status: 'ok', text: expect.stringMatching(/emergency services/i) });
});

test('a retried request returns the same reply and counts once', async () => {
  const cook = await createCook();
  const expectedReply = await askTantie(cook, 'Light meal', { request_id: 'retry' });
  expect(await askTantie(cook, 'Light meal', { request_id: 'retry' })).toEqual(expectedReply);
  expect((await readQuota('assistant', cook)).count).toBe(1);
});

test('"another one" continues the previous request', async () => {
  const cook = await createCook();
  const replies = [await askTantie(cook), await askTantie(cook, 'another one')];
  expect(new Set(replies.flatMap(({ recipe_ids }) => recipe_ids)).size).toBe(6);
});

test('she knows the plan', async () => {
  const cook = await createCookWithWeek();
  const { card } = (await readSlots(cook))['3_dinner'];
  expect((await askTantie(cook, "what's for dinner on Thursday?")).text).toContain(card.title.en);
});

test('one request id sent three times at once counts once and has one answer', async () => {
  const cook = await createCook();
  const request = { text: 'A quick dinner', locale: 'en', request_id: 'same' };
  const replies = await Promise.all([1, 2, 3].map(() => cook.call('assistantReply', request)));
  expect((await readQuota('assistant', cook)).count).toBe(1);
  expect(new Set(replies.map(({ recipe_ids }) => recipe_ids.join())).size).toBe(1);
});

test('an emergency gives the number of the household’s country', async () => {
  const reply = await askTantie(await createCook({ shopping_country: 'SN' }), 'my son is choking');
  expect(reply).toMatchObject({
    kind: 'emergency',
    offers_emergency_help: true,
    text: expect.stringContaining('1515'),
  });
});

test('an action is proposed and not applied', async () => {
  const cook = await createCookWithWeek();
  const slots = await readSlots(cook);
  const { action } = await askTantie(cook, 'swap Thursday’s dinner');
  expect(action).toMatchObject({ type: 'swap_slot', day: 3, meal: 'dinner' });
  expect(await readSlots(cook)).toEqual(slots);
});

test('she reads the list', async () => {
  expect(
    (await askTantie(await createCookWithWeek(), 'what is on my shopping list?')).text,
  ).toMatch(/^To buy for this week \(\d+\)/);
});

test('a typed request is answered whatever its label says', async () => {
  const request = { intent: 'recipe_time', entities: [{ type: 'recipe', value: 'sn-mafe' }] };
  expect((await askTantie(await createCook(), 'hello', { request })).text).toMatch(/^Mafé: allow/);
});

test('a typed request with an unknown intent is refused', async () => {
  const request = { intent: 'delete_account', entities: [] };
  await expect(askTantie(await createCook(), 'hello', { request })).rejects.toThrow(
    'invalid-argument',
  );
});
