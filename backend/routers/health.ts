import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { ApiError } from '../errors';

export function healthRouter(app: FastifyInstance, { db }: Context) {
  app.get('/health', async () => {
    try {
      await db.execute('select 1');
    } catch (cause) {
      throw new ApiError(503, 'The database did not answer.', { cause });
    }
    return { status: 'ok' };
  });
}
