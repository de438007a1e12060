import { readFileSync } from 'node:fs';
import { Agent } from 'node:https';

import axios from 'axios';

import { CA_FILE } from '../stack/paths.mjs';

// Below uvicorn's keep-alive timeout of 5 s, so that no request uses a closing connection.
const IDLE_TIMEOUT_MS = 3000;

/** Returns an axios adapter that trusts the development CA and reuses its connections. */
export function createHttpAdapter() {
  const sendRequest = axios.getAdapter('http');
  const httpsAgent = new Agent({
    ca: readFileSync(CA_FILE),
    keepAlive: true,
    timeout: IDLE_TIMEOUT_MS,
  });
  return request => sendRequest({ ...request, httpsAgent, proxy: false });
}
