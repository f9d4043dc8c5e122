export const about = {
  title: 'About',
  motto: 'Where and when to surf, at a glance',
  pitch:
    'Wave forecasts, live beach reports, gear and rides. Free, for everyone who surfs in Israel.',
  version: 'Version {{version}}',
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  support: 'Support',
  writeToUs: 'Write to us',
  credits: 'Data and credits',
  credit: { forecast: 'Forecast', places: 'Beaches and places', design: 'Fonts and icons' },
};
