/** Ids for new records. */

export { randomUUID as uniqueId } from 'expo-crypto';
