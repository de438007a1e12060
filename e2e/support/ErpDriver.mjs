import { createHttpClient } from '../../dev/stack/createHttpClient.mjs';

/** Calls the control endpoints of an ERP stand-in. */
export class ErpDriver {
  constructor(tenantHost) {
    this.tenantHost = tenantHost;
    this.http = createHttpClient(`https://${tenantHost}/control`);
  }

  async listMovements() {
    return (await this.http.get('/movements')).data;
  }

  async getItem(itemNumber) {
    return (await this.http.get(`/items/${itemNumber}`)).data;
  }

  async getQuantity(binCode, itemNumber) {
    const { data: rows } = await this.http.get('/stock');
    const stockRow = rows.find(
      row => row.binCode === binCode && row.itemNumber === itemNumber,
    );
    return stockRow?.quantity ?? 0;
  }

  async addMovement({ binCode, itemNumber, quantityChange }) {
    await this.http.post('/movements', { binCode, itemNumber, quantityChange });
  }

  async setFault(mode) {
    await this.http.put('/fault', { mode });
  }

  async setBinLock(binCode, isLocked) {
    await this.http.put('/lock', { binCode, isLocked });
  }

  async setOptions(options) {
    await this.http.put('/options', options);
  }
}
