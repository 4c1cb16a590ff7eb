import { expect, test } from 'vitest';
import { resources } from '../resources';

test('a late "missing" snapshot does not erase a plan that was just created', () => {
  const api = { subscribeToPlan: (_planId, observer) => observer.next(null) };
  const created = { value: { week_start: '2027-01-11' } };
  const results = [];
  resources
    .plan('cook_2027-01-11')
    .subscribe(api, null, { next: (update) => results.push(update(created)) });
  expect(results).toEqual([created]);
});
