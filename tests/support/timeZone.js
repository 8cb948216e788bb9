import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of process.env, which the clock does not read.
const { env } = runInThisContext('process');

export const ZONES = [
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/Santiago',
  'UTC',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

export function setTimeZone(zone) {
  env.TZ = zone;
}

// At once too: a file's constants would otherwise be made in the zone that the last file left.
setTimeZone('UTC');
beforeEach(() => setTimeZone('UTC'));
