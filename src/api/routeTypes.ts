import type { paths } from './schema';

export type Method = 'get' | 'post' | 'put' | 'delete';

/** The path templates that accept `M`. */
export type Path<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends object ? P : never;
}[keyof paths];

type JsonBody<Body> = { content: { 'application/json': Body } };

type BodyInput<Operation> = Operation extends { requestBody: JsonBody<infer Body> }
  ? { body: Body }
  : unknown;

type ParameterInput<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

/** The `path`, `query` and `body` that a route takes. */
export type RouteInput<M extends Method, P extends keyof paths> = ParameterInput<paths[P][M]> &
  BodyInput<paths[P][M]>;

type ReadJson<Response> = Response extends JsonBody<infer Body> ? Body : void;

/** The body of a route's successful response. */
export type RouteOutput<M extends Method, P extends keyof paths> = paths[P][M] extends {
  responses: infer Responses;
}
  ? ReadJson<Responses[Extract<keyof Responses, 200 | 201 | 202 | 204>]>
  : never;
