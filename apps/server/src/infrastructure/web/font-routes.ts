import { createReadStream } from 'node:fs';
import type { FastifyInstance } from 'fastify';
import { FONT_PATHS } from '../fonts';

export function registerFontRoutes(app: FastifyInstance): void {
  for (const [name, fontPath] of Object.entries(FONT_PATHS)) {
    app.get(`/fonts/${name}.ttf`, { schema: { hide: true } }, async (_request, reply) =>
      reply.type('font/ttf').header('cache-control', 'public, max-age=2592000').send(createReadStream(fontPath)),
    );
  }
}
