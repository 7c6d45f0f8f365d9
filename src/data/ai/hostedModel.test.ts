import { once } from 'node:events';
import { inspect } from 'node:util';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { startLoopbackServer } from '../../../test/support/loopbackServer';
import { AI_PROVIDERS, DEFAULT_SETTINGS } from '../../domain/entities/settings';
import { createAiClient } from './createAiClient';
import { generateHostedText, PROVIDER_BASE_URLS } from './hostedModel';
import { requestSuggestion } from './requestSuggestion';

const PAYLOAD = {
  brands: ['Copic'],
  paletteMode: 'triad',
  scene: null,
  baseMarker: { code: 'B24', hex: '#8ACEF3' },
  ownedMarkers: [{ code: 'R29', hex: '#ED174B' }],
};
const EXPECTED_PROMPT = `Suggest a colour palette for a drawing in alcohol markers.
paletteMode is a colour scheme around baseMarker, "scene" to depict scene, or "free" for your own choice.
Prefer the hex values of ownedMarkers, and include light, middle and dark tones.
List 12 different colours, most important first, so that any leading part is a good palette.
Reply with JSON only: {"colors":["#RRGGBB"]}
{"brands":["Copic"],"paletteMode":"triad","scene":null,"baseMarker":{"code":"B24","hex":"#8ACEF3"},"ownedMarkers":[{"code":"R29","hex":"#ED174B"}]}`;
const EXPECTED_SCHEMA = {
  type: 'object',
  properties: { colors: { type: 'array', items: { type: 'string' } } },
  required: ['colors'],
  additionalProperties: false,
};
const HEXES = ['#112233', '#445566', '#778899'];
const REPLY_TEXT = JSON.stringify({ colors: HEXES });

let server;
let baseUrls;

beforeEach(async () => {
  server = await startLoopbackServer();
  server.setResponse(200, {});
  baseUrls = { openrouter: `${server.baseUrl}/openrouter`, gemini: `${server.baseUrl}/gemini` };
});

afterEach(async () => {
  jest.useRealTimers();
  await server.stopServer();
});

function sendRequest(aiProvider, cancelSignal = new AbortController().signal) {
  const services = createFakeServices();
  AI_PROVIDERS.forEach(provider => services.keychain.apiKeys.set(provider, `${provider}-test-key`));
  return requestSuggestion(
    { ...services, aiClient: createAiClient(baseUrls, services.onDeviceModel) },
    { ...DEFAULT_SETTINGS, aiEnabled: true, aiProvider },
    PAYLOAD,
    cancelSignal,
  );
}

describe('OpenRouter', () => {
  function createResponse(content, overrides = {}) {
    return { choices: [{ message: { content }, finish_reason: 'stop', ...overrides }] };
  }

  test('sends the exact request body', async () => {
    await sendRequest('openrouter');

    expect(server.requests[0].body).toEqual({
      model: '~google/gemini-flash-latest',
      messages: [{ role: 'user', content: EXPECTED_PROMPT }],
      max_completion_tokens: 4096,
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'palette', strict: true, schema: EXPECTED_SCHEMA },
      },
      provider: { require_parameters: true, data_collection: 'deny' },
    });
  });

  test('posts to the chat endpoint with its own key in a header', async () => {
    await sendRequest('openrouter');

    expect(server.requests[0]).toMatchObject({
      method: 'POST',
      url: '/openrouter/api/v1/chat/completions',
      headers: { authorization: 'Bearer openrouter-test-key', 'content-type': 'application/json' },
    });
  });

  test.each([
    ['a string', REPLY_TEXT],
    ['text parts', [{ text: REPLY_TEXT.slice(0, 15) }, { text: REPLY_TEXT.slice(15) }]],
  ])('reads content given as %s', async (_, content) => {
    server.setResponse(200, createResponse(content));

    expect(await sendRequest('openrouter')).toEqual({ status: 'suggested', hexes: HEXES });
  });

  test('reports status 403 as moderation', async () => {
    server.setResponse(403, { error: { code: 403, message: 'Flagged' } });

    expect(await sendRequest('openrouter')).toEqual({ status: 'failed', failure: 'blockedReply' });
  });

  test.each([
    ['a top-level error', 'rateLimited', { error: { code: 429 } }],
    ['a non-numeric error code', 'serverError', { error: { code: 'server_error' } }],
    ['a choice error', 'serverError', createResponse(REPLY_TEXT, { error: { code: 502 } })],
    ['finish_reason error', 'serverError', createResponse('', { finish_reason: 'error' })],
    ['a length limit', 'truncatedReply', createResponse(REPLY_TEXT, { finish_reason: 'length' })],
    ['a content filter', 'blockedReply', createResponse(null, { finish_reason: 'content_filter' })],
    ['a refusal', 'blockedReply', createResponse(null, { message: { refusal: 'No' } })],
    ['null content', 'emptyReply', createResponse(null)],
    ['text without colours', 'malformedReply', createResponse('Try red and blue.')],
  ])('reports status 200 with %s as %s', async (_, failure, body) => {
    server.setResponse(200, body);

    expect(await sendRequest('openrouter')).toEqual({ status: 'failed', failure });
  });
});

describe('Gemini', () => {
  function createResponse(parts, finishReason = 'STOP') {
    return { candidates: [{ content: { parts }, finishReason }] };
  }

  test('sends the exact request body', async () => {
    await sendRequest('gemini');

    expect(server.requests[0].body).toEqual({
      contents: [{ role: 'user', parts: [{ text: EXPECTED_PROMPT }] }],
      generationConfig: {
        responseMimeType: 'application/json',
        responseJsonSchema: EXPECTED_SCHEMA,
      },
    });
  });

  test('posts to generateContent with its own key in a header', async () => {
    await sendRequest('gemini');

    expect(server.requests[0]).toMatchObject({
      method: 'POST',
      url: '/gemini/v1beta/models/gemini-flash-lite-latest:generateContent',
      headers: { 'x-goog-api-key': 'gemini-test-key', 'content-type': 'application/json' },
    });
  });

  test('reads the text parts that are not thoughts', async () => {
    const parts = [{ text: 'Perhaps #FF0000', thought: true }, { text: REPLY_TEXT }];
    server.setResponse(200, createResponse(parts));

    expect(await sendRequest('gemini')).toEqual({ status: 'suggested', hexes: HEXES });
  });

  test.each([
    [400, { status: 'INVALID_ARGUMENT', details: [{ reason: 'API_KEY_INVALID' }] }, 'keyRejected'],
    [400, { status: 'FAILED_PRECONDITION' }, 'unsupportedRegion'],
    [403, { status: 'PERMISSION_DENIED' }, 'keyRejected'],
  ])('reports status %i with %j as %s', async (status, error, failure) => {
    server.setResponse(status, { error });

    expect(await sendRequest('gemini')).toEqual({ status: 'failed', failure });
  });

  test.each([
    ['a blocked prompt', 'blockedReply', { promptFeedback: { blockReason: 'SAFETY' } }],
    ['finishReason SAFETY', 'blockedReply', { candidates: [{ finishReason: 'SAFETY' }] }],
    ['a token limit', 'truncatedReply', createResponse([{ text: REPLY_TEXT }], 'MAX_TOKENS')],
    ['no parts', 'emptyReply', createResponse(undefined)],
    ['text without colours', 'malformedReply', createResponse([{ text: '{"colors":["red"]}' }])],
  ])('reports status 200 with %s as %s', async (_, failure, body) => {
    server.setResponse(200, body);

    expect(await sendRequest('gemini')).toEqual({ status: 'failed', failure });
  });
});

describe.each(AI_PROVIDERS)('provider %s', provider => {
  test('has an HTTPS base URL', () => {
    expect(PROVIDER_BASE_URLS[provider]).toMatch(/^https:\/\//);
  });

  test.each([
    [400, 'requestRejected'],
    [401, 'keyRejected'],
    [402, 'noCredit'],
    [404, 'modelNotFound'],
    [408, 'timeout'],
    [429, 'rateLimited'],
    [500, 'serverError'],
    [503, 'serverError'],
    [504, 'timeout'],
  ])('reports status %i as %s', async (status, failure) => {
    server.setResponse(status, { error: { code: status, message: 'Failed' } });

    expect(await sendRequest(provider)).toEqual({ status: 'failed', failure });
  });

  test.each([
    [200, 'malformedReply'],
    [502, 'serverError'],
  ])('reports an HTML page with status %i as %s', async (status, failure) => {
    server.setResponse(status, `<html><style>${HEXES.join(';')}</style></html>`);

    expect(await sendRequest(provider)).toEqual({ status: 'failed', failure });
  });

  test('does not retry a failed request', async () => {
    server.setResponse(503, {});

    await sendRequest(provider);

    expect(server.requests).toHaveLength(1);
  });

  test('reports a dropped connection', async () => {
    server.handleResponse.mockImplementation(response => response.destroy());

    expect(await sendRequest(provider)).toEqual({ status: 'failed', failure: 'connectionFailed' });
  });

  test('keeps the key out of the error for a dropped connection', async () => {
    server.handleResponse.mockImplementation(response => response.destroy());
    const destination = { mode: 'key', provider, apiKey: 'test-key' };

    const [{ reason }] = await Promise.allSettled([
      generateHostedText(baseUrls, destination, 'prompt', new AbortController().signal),
    ]);

    expect(reason).toBeInstanceOf(Error);
    expect(inspect(reason, { depth: null, showHidden: true })).not.toContain('test-key');
  });

  test('times out after 30 s although the response has begun', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const result = sendRequest(provider);
    const response = await server.waitForRequest();
    response.write(' ');

    jest.advanceTimersByTime(30_000);

    expect(await result).toEqual({ status: 'failed', failure: 'timeout' });
  });

  test('closes the connection when cancelled', async () => {
    const controller = new AbortController();
    const result = sendRequest(provider, controller.signal);
    const response = await server.waitForRequest();

    controller.abort();

    await once(response, 'close');
    expect(await result).toEqual({ status: 'cancelled' });
  });
});
