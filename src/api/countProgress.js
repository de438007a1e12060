import { createFieldCheck } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

function getCountUrl(warehouseId) {
  return `/warehouses/${encodeURIComponent(warehouseId)}/count`;
}

/** @returns {Promise<Schemas['CountProgress']>} */
export function fetchCountProgress(client, warehouseId) {
  return client.sendRequest({
    url: getCountUrl(warehouseId),
    isExpectedBody: createFieldCheck('aisles'),
  });
}

export function postCount(client, warehouseId) {
  return client.sendRequest({ method: 'POST', url: getCountUrl(warehouseId) });
}

/** @returns {Promise<Schemas['DifferencePage']>} */
export function fetchDifferencePage(client, warehouseId, { offset, limit }) {
  return client.sendRequest({
    url: `${getCountUrl(warehouseId)}/differences`,
    params: { offset, limit },
    isExpectedBody: createFieldCheck('lines'),
  });
}

/** @param {Schemas['RecountRequest']} recount */
export function postRecount(client, recount) {
  return client.sendRequest({
    method: 'POST',
    url: '/recounts',
    data: recount,
  });
}

/**
 * @param {Schemas['ReportRequest']} reportFormat
 * @returns {Promise<Schemas['Report']>}
 */
export function postReport(client, warehouseId, reportFormat) {
  return client.sendRequest({
    method: 'POST',
    url: `${getCountUrl(warehouseId)}/report`,
    data: reportFormat,
    isExpectedBody: createFieldCheck('recipient'),
  });
}
