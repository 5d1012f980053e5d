import { AxiosError, type AxiosAdapter } from 'axios';

import type { ErrorResponse } from '@/api/types';

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

/** A method and a path whose `:name` segments are parameters: `PUT /phones/:phoneId`. */
type Route = `${Method} /${string}`;

interface ApiRequest<Body> {
  /** Path and query parameters. */
  params: Record<string, unknown>;
  body: Body;
}

/** Thrown by a handler to send an error response. */
export class ApiFailure extends Error {
  constructor(
    readonly status: number,
    readonly body: Omit<ErrorResponse, 'message'>,
  ) {
    super(body.code);
  }
}

/** Answers the app's requests from memory. It stores and replays data, and applies no rules. */
export class InMemoryApiServer {
  isReachable = true;
  private readonly handlers = new Map<Route, (request: ApiRequest<never>) => unknown>();
  private readonly receivedRequests: { route: Route; body: unknown; token?: string }[] = [];

  /** Replaces any earlier handler of `route`. */
  handleRoute<Response = void, Body = void>(
    route: Route,
    handler: (request: ApiRequest<Body>) => Response | Promise<Response>,
  ): void {
    this.handlers.set(route, handler);
  }

  failRoute(route: Route, status: number, body: Omit<ErrorResponse, 'message'>): void {
    this.handleRoute(route, () => Promise.reject(new ApiFailure(status, body)));
  }

  listRequestBodies(route: Route): unknown[] {
    return this.receivedRequests
      .filter((request) => request.route === route)
      .map(({ body }) => body);
  }

  listRequestTokens(route: Route): (string | undefined)[] {
    return this.receivedRequests
      .filter((request) => request.route === route)
      .map(({ token }) => token);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const token = config.headers.Authorization?.toString().replace('Bearer ', '');
    const response = { config, headers: {}, statusText: '' };
    try {
      const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
      const data = await this.dispatchRequest(requestLine, config.params as object, body, token);
      return { ...response, status: 200, data: JSON.stringify(data) };
    } catch (error) {
      if (!(error instanceof ApiFailure)) throw error;
      throw new AxiosError(error.message, undefined, config, null, {
        ...response,
        status: error.status,
        data: error.body,
      });
    }
  };

  private dispatchRequest(
    requestLine: string,
    query: object,
    body: unknown,
    token?: string,
  ): unknown {
    for (const [route, handler] of this.handlers) {
      const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
      if (!match) continue;
      this.receivedRequests.push({ route, body, token });
      return handler({ params: { ...query, ...match.groups }, body: body as never });
    }
    throw new ApiFailure(405, { code: 'invalidInput' });
  }
}
