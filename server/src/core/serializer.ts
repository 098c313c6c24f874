import type { FastifySerializerCompiler } from 'fastify';
import { ResponseSerializationError } from 'fastify-type-provider-zod';
import { z } from 'zod';

/**
 * Checks a response against its schema and drops the fields that the schema lacks. The type
 * provider's own serializer encodes, a direction that Zod does not compile.
 */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({
  schema,
  method,
  url,
}) => {
  // Compiled on first use, which keeps start-up short and unused routes out of memory.
  let compiledSchema: z.ZodType | undefined;
  return (response) => {
    compiledSchema ??= z.compile(schema);
    const { data, error } = compiledSchema.safeParse(response);
    if (error) throw new ResponseSerializationError(method, url, { cause: error });
    return JSON.stringify(data);
  };
};
