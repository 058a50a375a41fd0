import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { entitlementSchema } from '../entitlement';

export function entitlementRouter(app: FastifyInstance, { users, authenticate }: Context) {
  app.get('/entitlement', async (request) => ({ entitlement: (await authenticate(request)).entitlement }));

  app.put('/entitlement', async (request, reply) => {
    const { id } = await authenticate(request);
    await users.setEntitlement(id, entitlementSchema.parse(request.body));
    return reply.code(204).send();
  });
}
