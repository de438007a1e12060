from contextlib import contextmanager

from dev.fake_erp.model import FakeErp
from dev.fake_erp.records import Barcode
from dev.fake_erp.server import FakeErpServer
from dev.seed.warehouse import add_base_data
from dev.stack.certificates import CA_FILE
from erp.connectors.rest.connector import RestConnector
from erp.tests.contract.harness import ErpHarness


@contextmanager
def open_rest_harness():
    with FakeErpServer(FakeErp(add_base_data)).serve_in_background() as server:
        yield RestHarness(server)


class RestHarness(ErpHarness):
    connector_class = RestConnector
    options = {"ca_file": str(CA_FILE)}

    def __init__(self, server):
        self.erp = server.erp
        self.host = server.host
        self.warehouse_id = self.erp.get_warehouse_id("W01")

    def get_credentials(self, role):
        return role, self.erp.users[role].password

    def create_bin(self, code):
        return self.erp.add_bin("W01", code).id

    def create_item(self, number, description, unit, barcodes, is_tracked):
        return self.erp.add_item(
            number,
            description,
            unit="EA" if unit == "pcs" else unit,
            barcodes=[Barcode(barcode.code, barcode.pack_qty) for barcode in barcodes],
            is_tracked=is_tracked,
        ).id

    def rename_item(self, item_id, description):
        self.erp.update_item(self.erp.items[item_id].number, description=description)

    def archive_item(self, item_id):
        self.erp.update_item(self.erp.items[item_id].number, is_archived=True)

    def archive_bin(self, bin_id):
        self.erp.bins[bin_id].is_archived = True

    def lock_bin(self, bin_id):
        self.erp.bins[bin_id].is_locked = True

    def move_stock(self, bin_id, item_id, quantity_change):
        bin_code, item_number = self.erp.bins[bin_id].code, self.erp.items[item_id].number
        self.erp.add_movement(bin_code, item_number, quantity_change)

    def get_quantity(self, bin_id, item_id):
        return self.erp.get_stock(bin_id, item_id)

    def count_movements(self, item_id):
        return sum(movement.item_id == item_id for movement in self.erp.movements)

    def expire_session(self, session_token):
        del self.erp.usernames_by_token[session_token]

    def drop_submission_response(self):
        self.erp.fault_mode = "drop_response"
