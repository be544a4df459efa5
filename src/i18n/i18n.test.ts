import { resources } from './i18n';

function listMessages(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => listMessages(child, `${path}/${key}`));
}

const listKeys = (language) => new Set(listMessages(resources[language]).map(([key]) => key));

test.each(['zh-Hans', 'zh-Hant'])('%s has the same keys as English', (language) => {
  expect(listKeys(language)).toEqual(listKeys('en'));
});

test.each(['zh-Hans', 'zh-Hant'])('%s has full-width punctuation after Chinese', (language) => {
  const messages = listMessages(resources[language]);

  expect(messages.filter(([, text]) => /\p{Script=Han}[,;:?!()]/u.test(text))).toEqual([]);
});
