import { createHttpClient } from '../stack/createHttpClient.mjs';

/** The control endpoints of the ERP stand-in. */
export class ErpControl {
  constructor(erpUrl) {
    this.http = createHttpClient(`${erpUrl}/control`);
  }

  /** Disables deduplication, and finds the generated bins and items. */
  async prepareErp() {
    await this.http.put('/options', { deduplicates: false });
    const { data: stock } = await this.http.get('/stock');
    const rows = stock.filter(({ binCode }) => /^G\d{3}-/.test(binCode));
    this.binCodesById = new Map(rows.map(row => [row.binId, row.binCode]));
    this.itemNumbersById = new Map(
      rows.map(row => [row.itemId, row.itemNumber]),
    );
  }

  async addPick({ binId, itemId }) {
    await this.http.post('/movements', {
      binCode: this.binCodesById.get(binId),
      itemNumber: this.itemNumbersById.get(itemId),
      quantityChange: -1,
    });
  }

  async setBinLock(binId, isLocked) {
    const binCode = this.binCodesById.get(binId);
    await this.http.put('/lock', { binCode, isLocked });
  }

  async listMovements() {
    return (await this.http.get('/movements')).data;
  }
}
