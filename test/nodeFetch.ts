import { runInThisContext } from 'node:vm';

/** Node's own fetch. Inside Jest, the global one is Expo's, whose native module is a mock. */
export const nodeFetch: typeof fetch = runInThisContext('fetch');
