import { resolveLanguage } from './languages';

it.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['sv-SE', 'fr-CA'], 'fr'],
  [['sv-SE'], 'en'],
])('resolves the device tags %j to %s', (deviceLanguageTags, expected) => {
  expect(resolveLanguage('system', deviceLanguageTags)).toBe(expected);
});

it('prefers the chosen language to the device language', () => {
  expect(resolveLanguage('ja', ['de-DE'])).toBe('ja');
});
