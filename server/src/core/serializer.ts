import type { FastifyReply, FastifySerializerCompiler } from 'fastify';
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

/** A list whose items are JSON text from `selectSerializedRows`. */
export type SerializedList<List> = Omit<List, 'items'> & { items: string[] };

/**
 * For the busiest lists, where parsing and serializing the items again is a third of the work. The
 * response schema is not applied, so a test must compare the response with it.
 */
export function sendSerializedList(
  reply: FastifyReply,
  { items, ...otherFields }: { items: string[] },
): FastifyReply {
  const members = Object.entries(otherFields).map(
    ([name, value]) => `,"${name}":${JSON.stringify(value)}`,
  );
  const body = `{"items":[${items.join(',')}]${members.join('')}}`;
  return reply.type('application/json; charset=utf-8').send(Buffer.from(body));
}
