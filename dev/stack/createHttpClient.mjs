import { readFileSync } from 'node:fs';
import { Agent } from 'node:https';

import axios from 'axios';

import { CA_FILE } from './paths.mjs';

/** Returns an axios instance that trusts the development CA. */
export function createHttpClient(baseUrl) {
  return axios.create({
    baseURL: baseUrl,
    adapter: 'http',
    httpsAgent: new Agent({ ca: readFileSync(CA_FILE) }),
    proxy: false,
  });
}
