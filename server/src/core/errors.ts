import { z } from 'zod';

import { type ErrorCode, errorStatuses } from './error-codes/index.ts';

const errorDetailsSchema = z.looseObject({
  field: z.string().optional().describe('Path of the body or query field that caused the error'),
});

type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(errorStatuses)).meta({ id: 'ErrorCode' }),
    message: z.string(),
    details: errorDetailsSchema.optional(),
  })
  .meta({ id: 'ErrorResponse' });

export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
    this.statusCode = errorStatuses[code];
  }
}

/** Returns `entity`, or throws `not_found` naming `description`. */
export function requireFound<Entity>(
  entity: Entity | null | undefined,
  description: string,
): Entity {
  if (entity === undefined || entity === null) {
    throw new ApiError('not_found', `${description} does not exist`);
  }
  return entity;
}
