import type { PoolClient } from 'pg';
import { acquireAdvisoryLock } from '../database/advisoryLock.ts';
import type { Database } from '../database/pool.ts';

interface NewSignInCode {
  email: string;
  codeHmac: string;
  ipAddress: string;
  createdAt: Date;
}

export interface SignInCode extends NewSignInCode {
  id: string;
  attemptCount: number;
  isUsed: boolean;
}

/** Returns the codes of `email`, newest first. The lock is advisory because a first request has no row to lock. */
export async function lockSignInCodes(client: PoolClient, email: string): Promise<SignInCode[]> {
  await acquireAdvisoryLock(client, 'sign_in_codes', email);
  const { rows } = await client.query<SignInCode>(
    `SELECT id, email, code_hmac AS "codeHmac", ip_address AS "ipAddress", attempt_count AS "attemptCount",
       is_used AS "isUsed", created_at AS "createdAt"
     FROM sign_in_codes WHERE email = $1 ORDER BY id DESC`,
    [email],
  );
  return rows;
}

export async function insertSignInCode(database: Database, code: NewSignInCode): Promise<string> {
  const { rows } = await database.query<{ id: string }>(
    'INSERT INTO sign_in_codes (email, code_hmac, ip_address, created_at) VALUES ($1, $2, $3, $4) RETURNING id',
    [code.email, code.codeHmac, code.ipAddress, code.createdAt],
  );
  return rows[0].id;
}

export async function recordSignInAttempt(database: Database, codeId: string, isCorrect: boolean): Promise<void> {
  await database.query('UPDATE sign_in_codes SET attempt_count = attempt_count + 1, is_used = $2 WHERE id = $1', [
    codeId,
    isCorrect,
  ]);
}

export async function deleteSignInCode(database: Database, codeId: string): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE id = $1', [codeId]);
}

export async function deleteSignInCodesBefore(database: Database, cutoff: Date): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE created_at < $1', [cutoff]);
}
