import { listTimeZoneOptions } from './timeZones';

test('a zone is described by its country and cities', () => {
  expect(listTimeZoneOptions(null)).toContainEqual({
    value: 'Africa/Dar_es_Salaam',
    label: 'Africa/Dar es Salaam',
    subtitle: expect.stringMatching(/^Tanzania · East Africa Time · .*Dodoma/),
  });
});

test.each(['UTC', 'Africa/Lagos'])(
  'the current zone %s is listed once',
  zone => {
    const options = listTimeZoneOptions(zone);

    expect(options.filter(option => option.value === zone)).toHaveLength(1);
  },
);
