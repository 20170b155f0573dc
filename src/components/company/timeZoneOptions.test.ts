import { buildTimeZoneOptions } from './timeZoneOptions';

test('a zone is named by its city, above its regions', () => {
  expect(buildTimeZoneOptions(['America/Argentina/Buenos_Aires'], 'UTC')).toEqual([
    { value: 'America/Argentina/Buenos_Aires', label: 'Buenos Aires', description: 'Argentina, America' },
  ]);
});

test('an alias is listed only while the company uses it', () => {
  const options = buildTimeZoneOptions(['Etc/GMT-11', 'US/Mountain', 'UTC'], 'US/Mountain');

  expect(options.map(({ label }) => label)).toEqual(['US/Mountain', 'UTC']);
});
