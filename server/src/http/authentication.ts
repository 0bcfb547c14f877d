import { createHash } from 'node:crypto';

import { type FastifyInstance } from 'fastify';

import { ApiError } from './api-error';

declare module 'fastify' {
  interface FastifyRequest {
    /** SHA-256 of the install token, in hexadecimal. The token itself is never stored. */
    tokenHash: string;
  }
}

/** Refuses every request in the scope of `app` that has no well-formed install token. */
export function requireInstallToken(app: FastifyInstance): void {
  app.decorateRequest('tokenHash', '');
  app.addHook('onRequest', async (request, reply) => {
    const token = /^Bearer ([0-9a-f]{64})$/i.exec(request.headers.authorization ?? '')?.[1];
    if (token === undefined) {
      reply.header('www-authenticate', 'Bearer');
      throw new ApiError('invalid_token', 'Authorization must be "Bearer" and 64 hexadecimal digits.');
    }
    request.tokenHash = createHash('sha256').update(token.toLowerCase()).digest('hex');
  });
}
