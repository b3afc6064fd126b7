import { randomUUID } from 'node:crypto';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { APP_NAME } from '@reach/contracts/brand';
import { SERVER_TIME_HEADER } from '@reach/contracts/endpoint';
import { ApiError } from '@reach/contracts/errors';
import { MAX_JSON_BYTES } from '@reach/contracts/limits';
import compileSerializer, { type AnySchema } from 'fast-json-stringify';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Clock } from '../clock';
import { sendError } from './error-handler';

// A phone that is offline never answers a close frame. The default wait of 30 seconds outlasts a shutdown.
const WEBSOCKET_OPTIONS = { maxPayload: MAX_JSON_BYTES, closeTimeout: 5000 };

interface AppOptions {
  logger: FastifyBaseLogger;
  clock: Clock;
  publicBaseUrl: string | undefined;
  trustedProxies: string[];
}

/** Treats an empty JSON body as absent, because clients send the content type on actions that take no input. */
function acceptEmptyJsonBody(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
}

/** Creates the HTTP server with validation, error mapping, logging and OpenAPI, but without any feature's routes. */
export async function createApp(options: AppOptions): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: options.logger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: options.trustedProxies.length > 0 && options.trustedProxies,
    frameworkErrors: sendError,
  });

  app.setValidatorCompiler(validatorCompiler);
  // The compiled serializer writes declared fields only, so a private column cannot leak into a response.
  app.setSerializerCompiler<z.ZodType>(({ schema }) =>
    compileSerializer(z.toJSONSchema(schema, { target: 'openapi-3.0' }) as AnySchema),
  );
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new ApiError('not_found', 'Not found'), request, reply));
  acceptEmptyJsonBody(app);

  app.decorateRequest('session', null);
  app.decorateRequest('baseUrl', '');
  app.addHook('onRequest', (request, reply, done) => {
    request.baseUrl = options.publicBaseUrl ?? `${request.protocol}://${request.host}`;
    reply.header(SERVER_TIME_HEADER, options.clock.getNow().getTime());
    reply.header('cache-control', 'private, no-store');
    reply.header('x-content-type-options', 'nosniff');
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      { req: request, statusCode: reply.statusCode, durationMs: Math.round(reply.elapsedTime) },
      'Request completed',
    );
    done();
  });

  await app.register(websocket, { options: WEBSOCKET_OPTIONS });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: `${APP_NAME} API`, version: '1' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
  return app;
}
