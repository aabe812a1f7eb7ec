import { getRandomValues, randomUUID } from 'expo-crypto';

export function createId(): string {
  return randomUUID();
}

export function createSeed(): number {
  return getRandomValues(new Uint32Array(1))[0];
}
