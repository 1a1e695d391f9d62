import type { Request } from 'express';
import type { components, operations } from '../../src/types/relayApi.generated';

export type Schemas = components['schemas'];

type JsonContent<Body> = Body extends { content: { 'application/json': infer Content } }
  ? Content
  : never;

/** A request that the OpenAPI validator has checked, coerced and filled with defaults. */
export type ApiRequest<OperationId extends keyof operations> = Request<
  operations[OperationId]['parameters']['path'],
  unknown,
  JsonContent<operations[OperationId]['requestBody']>,
  Required<NonNullable<operations[OperationId]['parameters']['query']>>
>;
