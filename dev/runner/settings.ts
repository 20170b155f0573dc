import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

const DEFAULT_DATABASE_URL = 'postgresql+psycopg:///dropslip';
const DEFAULT_FIRST_PORT = 8081;

export interface Ports {
  preview: number;
  api: number;
  tools: number;
  smtp: number;
}

/** What one local installation needs to differ from another that runs beside it. */
export interface Settings {
  databaseUrl: string;
  /** The address at which phones and browsers reach this computer. */
  host: string;
  ports: Ports;
}

export function getPorts(firstPort: number): Ports {
  return { preview: firstPort, api: firstPort + 1, tools: firstPort + 2, smtp: firstPort + 3 };
}

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

/** Reads the environment, and `.env` for the variables that the environment does not set. */
export function readSettings(): Settings {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  return {
    databaseUrl: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
    host: process.env.DEV_HOST || findLanAddress() || 'localhost',
    ports: getPorts(Number(process.env.DEV_PORT || DEFAULT_FIRST_PORT)),
  };
}
