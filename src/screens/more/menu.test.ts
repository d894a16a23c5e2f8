import { buildUser, SUPERVISOR, TECHNICIAN } from '../../../test/factories';
import type { User } from '../../types/records';
import { listMenuSections } from './menu';

function listLabels(user: User, sectionTitle: string) {
  const section = listMenuSections(user).find(
    ({ title }) => title === sectionTitle,
  );
  return section?.entries.map(entry => entry.label);
}

test('offers a technician no planning or validation', () => {
  expect(listLabels(TECHNICIAN, 'Operations')).toEqual([
    'Alarms',
    'Assets',
    'Refuel soon',
  ]);
});

test.each([
  ['a technician', TECHNICIAN, undefined],
  ['a supervisor', buildUser({ role: 'supervisor' }), ['Team']],
  [
    'an administrator',
    SUPERVISOR,
    ['Team', 'Regions', 'API keys', 'ERP export'],
  ],
])('lists the organisation entries of %s', (_role, user, expectedLabels) => {
  expect(listLabels(user, 'Organisation')).toEqual(expectedLabels);
});
