import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

const HOST = '127.0.0.1';

/** Starts an HTTP server that records each request and passes its response to `handleResponse`. */
export async function startLoopbackServer() {
  // On Node, axios would send the request through a proxy from the environment.
  process.env.no_proxy = HOST;
  const requests = [];
  const handleResponse = jest.fn();
  const httpServer = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: JSON.parse(await text(request)) });
    handleResponse(response);
  });
  await once(httpServer.listen(0, HOST), 'listening');

  return {
    baseUrl: `http://${HOST}:${httpServer.address().port}`,
    requests,
    handleResponse,
    /** A `body` that is not a string is sent as JSON. */
    setResponse(status, body) {
      handleResponse.mockImplementation(response =>
        response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body)),
      );
    },
    /** Resolves to the open response of the next request. */
    waitForRequest: () => new Promise(resolve => handleResponse.mockImplementationOnce(resolve)),
    async stopServer() {
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
