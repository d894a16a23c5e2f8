import { buildSite, buildUser, SUPERVISOR } from '../../test/factories';
import { buildFill } from '../../test/fuelFactories';
import { findNextInQueue, needsOtherReviewer } from './validation';

const site = buildSite();
const ownFill = buildFill(site, { userId: SUPERVISOR.id });

test.each([
  ['of the site’s region', {}, true],
  ['who is an administrator', { isAdmin: true, regionIds: [] }, true],
  ['of another region', { regionIds: ['other-region'] }, false],
  ['who is deactivated', { active: false }, false],
  ['who is only invited', { isInvitationPending: true }, false],
])('self-review with another supervisor %s', (_name, overrides, expected) => {
  const users = [SUPERVISOR, buildUser({ role: 'supervisor', ...overrides })];

  expect(needsOtherReviewer(ownFill, SUPERVISOR, site, users)).toBe(expected);
});

test('the last entry of the queue is followed by the first', () => {
  const firstFill = buildFill(site);

  expect(findNextInQueue([firstFill, ownFill], ownFill.id)).toBe(firstFill);
});

test('the only entry of the queue has no successor', () => {
  expect(findNextInQueue([ownFill], ownFill.id)).toBeUndefined();
});
