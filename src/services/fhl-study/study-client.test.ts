import {
  respondTruncated,
  respondWith,
  startLoopbackServer,
} from '../../../test/support/loopback-server';
import { createStudyApi } from './study-client';

const john11v35 = { book: 43, chapter: 11, verse: 35 };
const verseFields = { bid: 43, chap: 11, sec: 35 };
const summaryRecord = {
  ...verseFields,
  wid: 0,
  word: 'ἐδάκρυσεν \nὁ Ἰησοῦς.',
  exp: '耶稣流泪了。',
};
const wordRecord = {
  ...verseFields,
  wid: 1,
  word: 'ἐδάκρυσεν',
  sn: '01145',
  pro: '动词',
  wform: '过去   单数  ',
  orig: 'δακρύω',
  exp: '流泪',
  remark: '比较<!κλαίω!>。',
};

const requestsByEndpoint = {
  'qp.php': (studyApi) => studyApi.getWordAnalysis(john11v35, { script: 'simplified' }),
  'sd.php': (studyApi) =>
    studyApi.getDictionaryEntry({ prefix: 'H', key: '430' }, { script: 'traditional' }),
  'sc.php': (studyApi) => studyApi.getCommentary(john11v35, { script: 'simplified' }),
};

function createBody(...records) {
  return JSON.stringify({ status: 'success', record_count: records.length, record: records });
}

async function startStudyServer(handleRequest, timeoutMs?) {
  const { httpClient, origin, requests } = await startLoopbackServer(handleRequest, timeoutMs);
  return { studyApi: createStudyApi(httpClient, origin), requests };
}

async function requestWithBody(endpoint, body) {
  const { studyApi } = await startStudyServer(respondWith(body));
  return requestsByEndpoint[endpoint](studyApi);
}

test.each([
  ['qp.php', '/api/qp.php?bid=43&chap=11&sec=35&gb=1'],
  ['sd.php', '/api/sd.php?N=1&k=430&gb=0'],
  ['sc.php', '/api/sc.php?book=3&bid=43&chap=11&sec=35&gb=1'],
])('%s is requested as %s', async (endpoint, expectedUrl) => {
  const { studyApi, requests } = await startStudyServer(respondWith(createBody()));

  await requestsByEndpoint[endpoint](studyApi);

  expect(requests.map(({ url, headers }) => [url, headers['user-agent']])).toEqual([
    [expectedUrl, 'Lamplight/1.0.0'],
  ]);
});

test('a verse that does not exist is rejected without a request', async () => {
  const { studyApi, requests } = await startStudyServer(respondWith(createBody()));

  const result = studyApi.getCommentary({ ...john11v35, verse: 99 }, { script: 'simplified' });

  await expect(result).rejects.toThrow('verse does not exist in chapter');
  expect(requests).toEqual([]);
});

test('a word analysis is cleaned and omits the variant markers', async () => {
  const markerRecord = { ...verseFields, wid: 2, word: '+', sn: '00000', pro: null };

  const result = await requestWithBody(
    'qp.php',
    createBody(summaryRecord, wordRecord, markerRecord)
  );

  expect(result).toEqual({
    greekText: 'ἐδάκρυσεν ὁ Ἰησοῦς.',
    literalTranslation: '耶稣流泪了。',
    words: [
      {
        text: 'ἐδάκρυσεν',
        lemma: 'δακρύω',
        gloss: '流泪',
        partOfSpeech: '动词',
        morphology: '过去 单数',
        remark: '比较κλαίω。',
        strongsNumber: { prefix: 'G', key: '1145' },
      },
    ],
  });
});

test('JSON with a missing value is repaired', async () => {
  const body = createBody(summaryRecord, wordRecord).replace(/"wform":"[^"]*"/, '"wform":');

  const result = await requestWithBody('qp.php', body);

  expect(result.words).toMatchObject([{ text: 'ἐδάκρυσεν', morphology: '' }]);
});

test('the analysis of another book is rejected', async () => {
  const result = requestWithBody('qp.php', createBody({ ...summaryRecord, bid: 1 }));

  await expect(result).rejects.toThrow('bid:chap:sec must be 43:11:35, received 1:11:35');
});

test('a dictionary entry is not its own cognate', async () => {
  const same = [
    { word: 'אֱלֹהִים', csn: '00430', ccnt: '2600', cexp: '神' },
    { word: 'אֵל', csn: '00410', ccnt: '240', cexp: '大能者' },
  ];
  const record = { sn: '00430', orig: 'אֱלֹהִים', dic_text: '1) 神', edic_text: null, same };

  const result = await requestWithBody('sd.php', createBody(record));

  expect(result).toEqual({
    lemma: 'אֱלֹהִים',
    chineseText: '1) 神',
    englishText: '',
    cognates: [{ strongsNumber: { prefix: 'H', key: '410' }, lemma: 'אֵל', gloss: '大能者' }],
  });
});

test('a commentary retains its indentation', async () => {
  const record = { title: '约翰福音 11章1节 到 11章44节', com_text: '  1.标题\r\n    ●说明' };

  const result = await requestWithBody('sc.php', createBody(record));

  expect(result).toEqual({ title: record.title, text: record.com_text });
});

test.each([
  ['qp.php', '{"status":"success","record_count":0,"record":[],"next":{"bid":,"chap":0}}'],
  ['sd.php', '{"status":"success","record_count":0,"record":[{"sn":"","dic_text":null}]}'],
  ['sd.php', createBody({ sn: '00000', dic_text: 'dummy' })],
  ['sc.php', '{"status":"success","record_count":0}'],
])('%s has no record in %s', async (endpoint, body) => {
  expect(await requestWithBody(endpoint, body)).toBeNull();
});

describe.each(Object.keys(requestsByEndpoint))('%s', (endpoint) => {
  test.each([
    ['a failure with HTTP 200', respondWith('{"status":"fail"}'), /success/],
    ['HTTP 403', respondWith('<html>Forbidden</html>', 403), /status 403/],
    ['HTTP 503', respondWith('<html>Busy</html>', 503), /status 503/],
    ['HTTP 500 with a valid body', respondWith(createBody(), 500), /status 500/],
    ['an HTML page with HTTP 200', respondWith('<html>Sign in</html>'), /JSON/],
    ['truncated JSON', respondWith('{"status":"success","record_count":0,"record":['), /JSON/],
    ['a closed connection', respondTruncated(createBody(summaryRecord)), /terminated/],
    ['a record of the wrong type', respondWith(createBody('text')), /expected object/],
  ])('rejects %s', async (_description, handleRequest, expectedMessage) => {
    const { studyApi } = await startStudyServer(handleRequest);

    const result = requestsByEndpoint[endpoint](studyApi);

    await expect(result).rejects.toMatchObject({ message: expect.stringMatching(expectedMessage) });
  });
});

test('a request without a response times out', async () => {
  const { studyApi } = await startStudyServer(() => undefined, 50);

  await expect(studyApi.getCommentary(john11v35, { script: 'simplified' })).rejects.toThrow(
    'timed out'
  );
});

test('a request ends when its signal aborts', async () => {
  const controller = new AbortController();
  const { studyApi } = await startStudyServer(() => controller.abort());

  const result = studyApi.getCommentary(john11v35, {
    script: 'simplified',
    signal: controller.signal,
  });

  await expect(result).rejects.toThrow('was aborted');
});
