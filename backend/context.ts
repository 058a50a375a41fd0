import type { FastifyRequest } from 'fastify';
import { createIssuer } from './auth/issuer';
import { createTokens } from './auth/tokens';
import type { Config } from './config';
import type { Database } from './database';
import { storedSessionSecret } from './database/secrets';
import { createUsers, type User } from './database/users';
import { ApiError } from './errors';

/** What the routers share. */
export async function createContext(config: Config, db: Database) {
  const users = createUsers(db);
  const tokens = createTokens(config.SESSION_SECRET ?? (await storedSessionSecret(db)));

  /** Looks the user up on every request, so that deleting an account ends its sessions at once. */
  async function authenticate(request: FastifyRequest): Promise<User> {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const userId = token && (await tokens.userIdOf(token));
    const user = userId && (await users.find(userId));
    if (!user) throw new ApiError(401, 'Sign in first.');
    return user;
  }

  return { config, db, users, tokens, issuer: createIssuer(config), authenticate };
}

export type Context = Awaited<ReturnType<typeof createContext>>;
