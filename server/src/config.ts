import path from 'node:path';

import { z } from 'zod';

export interface Config {
  host: string;
  port: number;
  databasePath: string;
  /** The proxies whose X-Forwarded-For is believed. */
  trustedProxies: string | undefined;
}

const DEFAULT_DATABASE = path.join(import.meta.dirname, '../data/accounts.db');

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4100),
  DATABASE_PATH: z.string().default(DEFAULT_DATABASE),
  TRUST_PROXY: z.string().optional(),
  // npm runs scripts in the package's folder, and leaves the folder it was called from here.
  INIT_CWD: z.string().default('.'),
});

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  // Blank means unset: an empty HOST would otherwise listen on every interface.
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  const { HOST, PORT, DATABASE_PATH, TRUST_PROXY, INIT_CWD } = parsed.data;
  return {
    host: HOST,
    port: PORT,
    databasePath: path.resolve(INIT_CWD, DATABASE_PATH),
    trustedProxies: TRUST_PROXY,
  };
}
