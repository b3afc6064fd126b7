import type { RawData } from 'ws';
import type { z } from 'zod';

/** Returns the JSON message in `data`, or undefined when it does not match `schema`. */
export function parseSocketMessage<Message>(data: RawData, schema: z.ZodType<Message>): Message | undefined {
  try {
    return schema.parse(JSON.parse(data.toString()));
  } catch {
    return undefined;
  }
}
