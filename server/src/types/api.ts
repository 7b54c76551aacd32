import type { components, operations } from './apiSchema.js';

export type Schemas = components['schemas'];

export type OperationId = keyof operations;

export type RequestQuery<Id extends OperationId> = NonNullable<
  operations[Id]['parameters']['query']
>;

export type RequestPath<Id extends OperationId> = NonNullable<
  operations[Id]['parameters']['path']
>;

type ContentOf<Message> = Message extends { content: infer Content }
  ? Content[keyof Content]
  : never;

export type RequestBody<Id extends OperationId> = ContentOf<
  operations[Id]['requestBody']
>;

type Responses<Id extends OperationId> = operations[Id]['responses'];

export type ResponseBody<Id extends OperationId> = ContentOf<
  Responses<Id>[Exclude<keyof Responses<Id>, 'default'>]
>;
