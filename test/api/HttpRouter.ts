import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { Method, Path, RouteInput, RouteOutput } from '@/api/routeTypes';
import type { ErrorCode } from '@/api/types';

/** Thrown by a handler to answer with the API's error body. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
  ) {
    super(code);
  }
}

/** What goes wrong with one request. After `lostResponse` the server has handled it. */
export type Fault = 'unreachable' | 'timeout' | 'lostResponse' | HttpError;

type Handler<Input, Output> = (request: Input & { token: string }) => Output | Promise<Output>;

interface Route {
  method: Method;
  pattern: RegExp;
  handle: Handler<object, unknown>;
}

/** Serves typed routes through an axios adapter, so that tests need no socket. */
export class HttpRouter {
  /** Every request that arrived, as "POST /sessions". */
  readonly requests: string[] = [];
  /** Called with each request, as in `requests`, to choose its fault. */
  getFault: (request: string) => Fault | undefined = () => undefined;
  private readonly routes: Route[] = [];

  /** The route added last wins, so a test can replace one. */
  addRoute<M extends Method, P extends Path<M>>(
    method: M,
    template: P,
    handle: Handler<RouteInput<M, P>, RouteOutput<M, P>>,
  ): void {
    const pattern = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, pattern, handle: handle as Route['handle'] });
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const request = `${config.method?.toUpperCase()} ${config.url}`;
    this.requests.push(request);
    const fault = this.getFault(request);
    const response = { config, headers: {}, statusText: '' };
    try {
      if (fault instanceof HttpError) throw fault;
      if (fault === 'unreachable') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      const body = fault === 'timeout' ? undefined : await this.dispatchRequest(config);
      if (fault) throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
      return { ...response, status: body === undefined ? 204 : 200, data: JSON.stringify(body) };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const { status, code, message } = error;
      const errorResponse = { ...response, status, data: JSON.stringify({ code, message }) };
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, errorResponse);
    }
  };

  private dispatchRequest(config: InternalAxiosRequestConfig): unknown {
    for (const { method, pattern, handle } of this.routes) {
      const match = method === config.method && pattern.exec(config.url ?? '');
      if (!match) continue;
      const pathEntries = Object.entries(match.groups ?? {});
      const request = {
        path: Object.fromEntries(
          pathEntries.map(([name, text]) => [name, decodeURIComponent(text)]),
        ),
        query: config.params,
        body: config.data && JSON.parse(config.data),
        token: String(config.headers.Authorization).replace('Bearer ', ''),
      };
      return handle(request);
    }
    throw new HttpError(404, 'not_found');
  }
}
