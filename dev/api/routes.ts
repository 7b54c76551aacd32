import type { paths } from '../../src/api/schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** A method and a path of the OpenAPI file, such as `POST /payments`. */
export type Route = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends undefined
      ? never
      : `${Uppercase<Name>} ${Path}`;
  }[Method];
}[keyof paths];

type Operation<Name extends Route> =
  Name extends `${infer Verb} ${infer Path extends keyof paths}`
    ? paths[Path][Lowercase<Verb> & Method]
    : never;

type Field<Value, Key> = NonNullable<Value>[Key & keyof NonNullable<Value>];

type JsonContent<Message> = Message extends {
  content: { 'application/json': infer Body };
}
  ? Body
  : void;

export interface RouteRequest<Name extends Route> {
  path: Field<Field<Operation<Name>, 'parameters'>, 'path'>;
  /** The values are strings, as they are in the URL. */
  query: {
    [
      Key in keyof NonNullable<
        Field<Field<Operation<Name>, 'parameters'>, 'query'>
      >
    ]?: string;
  };
  body: JsonContent<Field<Operation<Name>, 'requestBody'>>;
  idempotencyKey: string | null;
}

export type RouteHandlers = {
  [Name in Route]?: (
    request: RouteRequest<Name>
  ) => JsonContent<Field<Field<Operation<Name>, 'responses'>, 200 | 201 | 204>>;
};

/** Returns the path parameters if `requestLine`, such as `GET /transactions/1`, belongs to `route`. */
export function matchRoute(
  route: Route,
  requestLine: string
): Record<string, string> | undefined {
  const pattern = route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(requestLine);
  return match ? { ...match.groups } : undefined;
}
