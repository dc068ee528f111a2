import { LoopbackServer, respondWith } from '../../../test/LoopbackServer';
import { nodeFetch } from '../../../test/nodeFetch';
import type { AiProvider } from '../../domain/settings';
import { createInstructions } from '../../domain/structuring/instructions';
import { createHttpStructuringService } from './createHttpStructuringService';
import type { Transport } from './postJson';

const API_KEY = 'secret-key';
const TEXT = '[patient] dormiu melhor. "Não" & <b>.';
const SECTIONS = { Data: 'Dormiu melhor.', Assessment: '', Plan: 'Diário.' };
const SCHEMA = {
  type: 'object',
  properties: { Data: { type: 'string' }, Assessment: { type: 'string' }, Plan: { type: 'string' } },
  required: ['Data', 'Assessment', 'Plan'],
  additionalProperties: false,
};

let server: LoopbackServer;

beforeEach(() => (server = new LoopbackServer()).start());
afterEach(() => server.stop());

interface RequestOptions extends Partial<Transport> {
  model?: string;
  signal?: AbortSignal;
}

function structureText(provider: AiProvider, options: RequestOptions = {}) {
  const { model = 'model-1', signal = new AbortController().signal, ...transport } = options;
  const connection = { provider, baseUrl: `${server.origin}/v1`, model, apiKey: API_KEY };
  const service = createHttpStructuringService(connection, { fetch: nodeFetch, ...transport });
  return service.structure('DAP', TEXT, signal);
}

function buildGeminiBody(text: string, finishReason = 'STOP') {
  return { candidates: [{ content: { parts: [{ text }] }, finishReason }], modelVersion: 'model-2' };
}

function buildOpenAiBody(content: string | null, finishReason = 'stop', refusal: string | null = null) {
  return { choices: [{ message: { content, refusal }, finish_reason: finishReason }], model: 'model-2' };
}

const GEMINI_KEY_ERROR = {
  error: {
    code: 400,
    message: `API key ${API_KEY} not valid`,
    status: 'INVALID_ARGUMENT',
    details: [{ '@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason: 'API_KEY_INVALID' }],
  },
};

describe('gemini', () => {
  beforeEach(() => void (server.respond = respondWith(200, buildGeminiBody(JSON.stringify(SECTIONS)))));

  it('sends the key in its header, and only the instructions and the text in the body', async () => {
    await structureText('gemini', { model: 'gemini-3.8-flash' });

    const [{ body, ...request }] = server.requests;
    expect(request).toMatchObject({
      method: 'POST',
      url: '/v1/models/gemini-3.8-flash:generateContent',
      headers: { 'x-goog-api-key': API_KEY, 'content-type': 'application/json', 'cache-control': 'no-store' },
    });
    expect(request.headers).not.toHaveProperty('authorization');
    expect(JSON.parse(body)).toEqual({
      systemInstruction: { parts: [{ text: createInstructions('DAP') }] },
      contents: [{ role: 'user', parts: [{ text: TEXT }] }],
      generationConfig: {
        responseMimeType: 'application/json',
        responseJsonSchema: SCHEMA,
        thinkingConfig: { thinkingLevel: 'LOW' },
      },
      store: false,
    });
  });

  it('omits thinkingConfig for another model family', async () => {
    await structureText('gemini', { model: 'gemma-3' });

    expect(JSON.parse(server.requests[0].body).generationConfig).not.toHaveProperty('thinkingConfig');
  });

  it.each([
    ['models/gemini-x', '/v1/models/gemini-x:generateContent'],
    ['a/b?c#d', '/v1/models/a%2Fb%3Fc%23d:generateContent'],
  ])('requests model %s as one path segment', async (model, expectedUrl) => {
    await structureText('gemini', { model });

    expect(server.requests[0].url).toBe(expectedUrl);
  });

  it('joins the text parts and skips thoughts', async () => {
    const parts = [{ text: 'Thinking', thought: true }, { text: '{"Data":' }, { text: '"Calm"}' }];
    server.respond = respondWith(200, { candidates: [{ content: { parts }, finishReason: 'STOP' }] });

    expect((await structureText('gemini')).sections).toEqual({ Data: 'Calm', Assessment: '', Plan: '' });
  });

  it.each([
    ['400 API_KEY_INVALID', 'keyInvalid', 400, GEMINI_KEY_ERROR],
    ['400 FAILED_PRECONDITION', 'noCredit', 400, { error: { status: 'FAILED_PRECONDITION' } }],
    ['402 RESOURCE_EXHAUSTED', 'noCredit', 402, { error: { status: 'RESOURCE_EXHAUSTED' } }],
    ['429 RESOURCE_EXHAUSTED', 'rateLimited', 429, { error: { status: 'RESOURCE_EXHAUSTED' } }],
    ['a blocked prompt', 'blocked', 200, { promptFeedback: { blockReason: 'PROHIBITED_CONTENT' } }],
    ['finishReason SAFETY', 'blocked', 200, buildGeminiBody('{"Data":"x"}', 'SAFETY')],
    ['STOP without content', 'blocked', 200, { candidates: [{ finishReason: 'STOP' }] }],
    ['finishReason MAX_TOKENS', 'truncated', 200, buildGeminiBody('{"Data":"x', 'MAX_TOKENS')],
    ['finishReason CONTINUATION', 'truncated', 200, buildGeminiBody('{"Data":"x', 'CONTINUATION')],
  ])('classifies %s as %s', async (_name, failure, status, body) => {
    server.respond = respondWith(status, body);

    await expect(structureText('gemini')).rejects.toMatchObject({ failure });
  });
});

describe('openaiCompatible', () => {
  it('sends the key as a bearer token, and only the instructions and the text in the body', async () => {
    server.respond = respondWith(200, buildOpenAiBody(JSON.stringify(SECTIONS)));

    await structureText('openaiCompatible');

    const [{ body, ...request }] = server.requests;
    expect(request).toMatchObject({
      method: 'POST',
      url: '/v1/chat/completions',
      headers: {
        authorization: `Bearer ${API_KEY}`,
        'content-type': 'application/json',
        'cache-control': 'no-store',
      },
    });
    expect(JSON.parse(body)).toEqual({
      model: 'model-1',
      messages: [
        { role: 'system', content: createInstructions('DAP') },
        { role: 'user', content: TEXT },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'clinical_record', strict: true, schema: SCHEMA },
      },
    });
  });

  it('accepts finish_reason in upper case', async () => {
    server.respond = respondWith(200, buildOpenAiBody(JSON.stringify(SECTIONS), 'STOP'));

    expect((await structureText('openaiCompatible')).sections).toEqual(SECTIONS);
  });

  it('returns the requested model when the response names none', async () => {
    server.respond = respondWith(200, { choices: buildOpenAiBody('Calm.').choices });

    expect((await structureText('openaiCompatible')).model).toBe('model-1');
  });

  it.each([
    ['Gemini’s key error in an array', 'keyInvalid', 400, [GEMINI_KEY_ERROR]],
    ['429 insufficient_quota', 'noCredit', 429, { error: { code: 'insufficient_quota' } }],
    ['429 rate_limit_exceeded', 'rateLimited', 429, { error: { code: 'rate_limit_exceeded' } }],
    ['a refusal', 'blocked', 200, buildOpenAiBody(null, 'stop', 'Cannot help')],
    ['finish_reason content_filter', 'blocked', 200, buildOpenAiBody('{"Data":"x"}', 'content_filter')],
    ['a choice without a message', 'blocked', 200, { choices: [{ finish_reason: 'PROHIBITED' }] }],
    ['null content', 'blocked', 200, buildOpenAiBody(null)],
    ['finish_reason length', 'truncated', 200, buildOpenAiBody('{"Data":"x', 'length')],
  ])('classifies %s as %s', async (_name, failure, status, body) => {
    server.respond = respondWith(status, body);

    await expect(structureText('openaiCompatible')).rejects.toMatchObject({ failure });
  });
});

describe.each([
  ['gemini', buildGeminiBody],
  ['openaiCompatible', buildOpenAiBody],
] as const)('shared behavior of %s', (provider, buildBody) => {
  it.each([
    ['JSON', JSON.stringify(SECTIONS), SECTIONS],
    ['fenced JSON', `\`\`\`json\n${JSON.stringify(SECTIONS)}\n\`\`\``, SECTIONS],
    ['JSON with missing keys', '{"Plan":"Diary"}', { Data: '', Assessment: '', Plan: 'Diary' }],
    ['prose', 'Slept better.', { Summary: 'Slept better.' }],
  ])('returns the sections of %s with the model that answered', async (_name, replyText, sections) => {
    server.respond = respondWith(200, buildBody(replyText));

    expect(await structureText(provider)).toEqual({ sections, model: 'model-2' });
  });

  it.each([
    ['blank text', 'blocked', 200, buildBody(' \n')],
    ['401', 'keyInvalid', 401, { error: {} }],
    ['403', 'keyInvalid', 403, { error: { status: 'PERMISSION_DENIED' } }],
    ['another 400', 'misconfigured', 400, { error: { status: 'INVALID_ARGUMENT' } }],
    ['404 for a model', 'misconfigured', 404, { error: { status: 'NOT_FOUND' } }],
    ['404 with HTML', 'misconfigured', 404, '<html>'],
    ['200 from another API', 'misconfigured', 200, { version: 1 }],
    ['500', 'unavailable', 500, { error: {} }],
    ['503', 'unavailable', 503, { error: { status: 'UNAVAILABLE' } }],
    ['403 from a proxy', 'unavailable', 403, '<html>'],
    ['200 from a captive portal', 'unavailable', 200, '<html>'],
  ])('classifies %s as %s', async (_name, failure, status, body) => {
    server.respond = respondWith(status, body);

    await expect(structureText(provider)).rejects.toMatchObject({ failure });
  });

  it('keeps the provider’s message out of the error', async () => {
    server.respond = respondWith(400, GEMINI_KEY_ERROR);

    const error = await structureText(provider).catch((reason) => reason);

    expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain(API_KEY);
  });

  it.each([301, 302, 307, 308])('does not follow a %d redirect', async (status) => {
    server.respond = (response) => response.writeHead(status, { Location: '/elsewhere' }).end();

    await expect(structureText(provider)).rejects.toMatchObject({ failure: 'unavailable' });
    expect(server.requests).toHaveLength(1);
  });

  it('times out a stalled body', async () => {
    server.respond = (response) => response.writeHead(200).write('{"');

    await expect(structureText(provider, { timeoutMs: 300 })).rejects.toMatchObject({
      failure: 'unavailable',
    });
  });

  it('closes the connection when the signal aborts', async () => {
    const controller = new AbortController();
    const closing = new Promise((resolve) => {
      server.respond = (response) => {
        response.on('close', () => resolve('closed'));
        controller.abort();
      };
    });

    await expect(structureText(provider, { signal: controller.signal })).rejects.toThrow();
    expect(await closing).toBe('closed');
  });
});
