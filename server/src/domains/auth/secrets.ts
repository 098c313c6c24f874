import { createHash, createHmac, randomBytes } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Rotation is deterministic, so a retried refresh returns the token whose response was lost. */
export function deriveNextRefreshToken(refreshToken: string, secret: string): string {
  return createHmac('sha256', secret).update(`refresh:${refreshToken}`).digest('base64url');
}

// Argon2id with the library's default cost. Keyboards differ in how they compose accents, so
// passwords are normalized first.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  return passwordHash !== null && verify(passwordHash, password.normalize('NFKC'));
}
