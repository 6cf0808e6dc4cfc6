// expo-crypto calls `crypto.randomUUID`, which a page over plain HTTP lacks.
export { v4 as newId } from 'uuid';
