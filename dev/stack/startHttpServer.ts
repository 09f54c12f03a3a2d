import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import { LOOPBACK_HOST } from "../addresses";

export interface Service {
  stop: () => Promise<void>;
}

type RequestHandler = (request: IncomingMessage, response: ServerResponse) => Promise<void>;

/** Listens on loopback. An error that `handleRequest` throws becomes the body of a 500 response. */
export async function startHttpServer(
  port: number,
  handleRequest: RequestHandler,
): Promise<Service> {
  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) => {
      response.writeHead(500, { "content-type": "text/plain" }).end(String(error));
    });
  });
  await once(server.listen(port, LOOPBACK_HOST), "listening");
  return {
    stop: async () => {
      const closed = once(server.close(), "close");
      server.closeAllConnections();
      await closed;
    },
  };
}
