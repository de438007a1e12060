import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:https';
import { text as readText } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import axios from 'axios';

import { createHttpAdapter } from '../headless/createHttpAdapter';
import { CERTIFICATE_FILE } from '../stack/paths.mjs';

// Far below the sum of the run's ERP_TIMEOUT_SECONDS and ERP_COMMIT_WINDOW_SECONDS.
const MAX_COMMIT_DELAY_MS = 2500;
const MAX_OUTAGE_MS = 3000;

function sendResponse(outgoing, { status, data }) {
  outgoing.statusCode = status;
  outgoing.setHeader('Content-Type', 'application/json').end(data);
}

function sendError(outgoing, status, code) {
  const data = JSON.stringify({ code, message: code });
  sendResponse(outgoing, { status, data });
}

/** Forwards the server's requests to the ERP stand-in, and injects faults into submissions. */
export class FaultyErpProxy {
  expiredAuthorizations = new Set();
  outageEndTime = 0;

  constructor({ erpUrl, erp, faults, apiProcesses }) {
    Object.assign(this, { erp, faults, apiProcesses });
    this.http = axios.create({
      baseURL: erpUrl,
      adapter: createHttpAdapter(),
      responseType: 'text',
      validateStatus: null,
    });
  }

  /** Returns the host on which it listens. */
  async startProxy() {
    const pem = readFileSync(CERTIFICATE_FILE);
    const server = createServer({ key: pem, cert: pem }, (...parameters) =>
      this.handleRequest(...parameters),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return `localhost:${server.address().port}`;
  }

  async handleRequest(incoming, outgoing) {
    const { method, url } = incoming;
    const { authorization } = incoming.headers;
    // The server can be killed, or time out, while it sends the body.
    const data = await readText(incoming).catch(() => null);
    const request = { method, url, headers: { authorization }, data };

    if (data === null || Date.now() < this.outageEndTime) {
      sendError(outgoing, 503, 'erp_unavailable');
    } else if (this.expiredAuthorizations.has(authorization)) {
      sendError(outgoing, 401, 'session_expired');
    } else if (method === 'POST' && url === '/bookings') {
      await this.handleSubmission(request, outgoing);
    } else {
      sendResponse(outgoing, await this.http.request(request));
    }
  }

  /** Returns whether the ERP booked a line. */
  async commitSubmission(request) {
    const { data } = await this.http.request(request);
    return JSON.parse(data).results?.some(({ erpRef }) => erpRef) ?? false;
  }

  async handleSubmission(request, outgoing) {
    const { lines } = JSON.parse(request.data);
    const expireSession = () =>
      this.expiredAuthorizations.add(request.headers.authorization);
    const forwardRequest = async () =>
      sendResponse(outgoing, await this.http.request(request));

    const isFaulty = await this.faults.injectDueFault({
      droppedErpRequest: () => outgoing.destroy(),
      droppedErpResponse: () =>
        this.commitSubmission(request).finally(() => outgoing.destroy()),
      // The connection closes first, so the server searches before the ERP commits.
      lateCommit: async random => {
        outgoing.destroy();
        await sleep(random.drawInteger(0, MAX_COMMIT_DELAY_MS));
        return this.commitSubmission(request);
      },
      killedServer: async () => {
        await this.commitSubmission(request);
        return this.apiProcesses
          .restartProcesses()
          .finally(() => outgoing.destroy());
      },
      erpOutage: random => {
        this.outageEndTime = Date.now() + random.drawInteger(0, MAX_OUTAGE_MS);
        sendError(outgoing, 503, 'erp_unavailable');
      },
      expiredSession: () => {
        expireSession();
        sendError(outgoing, 401, 'session_expired');
      },
      // The pick makes the server read the stock again after the other lines are booked.
      expiredSessionMidBatch: async () => {
        expireSession();
        await this.erp.addPick(lines[0]);
        await forwardRequest();
        return lines.length > 1;
      },
      lockedBin: async () => {
        await this.erp.setBinLock(lines[0].binId, true);
        await forwardRequest();
        await this.erp.setBinLock(lines[0].binId, false);
      },
      pickDuringSubmission: async random => {
        await this.erp.addPick(random.drawElement(lines));
        await forwardRequest();
      },
    });
    if (!isFaulty) {
      await forwardRequest();
    }
  }
}
