import pytest

from dev.fake_erp.model import FakeErp
from dev.fake_erp.records import Barcode
from dev.seed.barcodes import calculate_check_digit
from dev.seed.catalog_file import add_catalog_file
from dev.seed.generated import add_generated_data


def get_bin_contents(erp, bin_code):
    quantities = erp.stock[erp.get_bin(bin_code).id]
    return {erp.items[item_id].number: quantity for item_id, quantity in quantities.items()}


def generate_erp(sizes):
    return FakeErp(lambda erp: add_generated_data(erp, sizes))


@pytest.mark.parametrize(
    ("bin_code", "expected_contents"),
    [
        ("B-07", {"1001": 120, "1002": 40, "1014": 250, "1027": 72, "1033": 18, "1040": 500}),
        ("B-08", {"1020": 12.5, "1021": 300, "1022": 20}),
        ("B-09", {"1023": 8, "1024": 6, "1025": 9, "1026": 4}),
        ("D-12", {}),
    ],
)
@pytest.mark.full_seed
def test_fixed_bin_has_its_documented_contents(erp, bin_code, expected_contents):
    assert get_bin_contents(erp, bin_code) == expected_contents


@pytest.mark.parametrize("gtin", ["96385074", "050000463916", "4006381333931", "19521101530008"])
def test_check_digit_matches_a_known_gtin(gtin):
    assert calculate_check_digit(gtin[:-1]) == gtin[-1]


def test_generated_data_has_the_requested_sizes():
    erp = generate_erp("500,70,1000,1")

    assert (len(erp.items), len(erp.bins), sum(map(len, erp.stock.values()))) == (500, 70, 1000)


def test_generated_data_is_reproducible():
    assert generate_erp("50,7,100,3").stock == generate_erp("50,7,100,3").stock


@pytest.mark.parametrize("sizes", ["500", "a,b,c,d", "2,2,5,1"])
def test_invalid_sizes_are_refused(sizes):
    with pytest.raises(ValueError, match="DEV_ERP_GENERATED"):
        generate_erp(sizes)


@pytest.mark.parametrize(
    "text",
    [
        "gtin14,brand,name,size\n09521101530001,Acme,Olive oil,1 l\n",
        "\ufeffName;GTIN14;Size;Brand\r\n Olive oil ;9521101530001;1 l;Acme\r\n;;;\r\n",
        'Products\n\ngtin14\tbrand\tname\tsize\n09521101530001\tAcme\t"Olive\noil"\t1 l',
    ],
    ids=["plain", "spreadsheet", "title_and_tabs"],
)
def test_catalog_file_adds_its_items(erp, tmp_path, text):
    (tmp_path / "catalog.csv").write_bytes(text.encode())

    add_catalog_file(erp, tmp_path / "catalog.csv")

    item = erp.get_item("20001")
    assert (item.description, item.barcodes) == ("Acme Olive oil, 1 l", [Barcode("09521101530001")])


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "no header"),
        (b"gtin14,name\n", "no rows"),
        (b"gtin14,title\n1,Oil\n", "line 1: .* column 'name'"),
        (b"gtin14,name\n1,Oil\n9.52E+12,Salt\n", "line 3: gtin14 must be"),
        (b"gtin14,name\n1,Oil, extra virgin\n", "line 2: expected 2 cells"),
        (b"gtin14,name\n1,\xd6l\n", "utf-8"),
    ],
)
def test_invalid_catalog_file_names_the_cause(erp, tmp_path, content, expected_message):
    (tmp_path / "catalog.csv").write_bytes(content)

    with pytest.raises(ValueError, match=f"DEV_ERP_CATALOG: .*{expected_message}"):
        add_catalog_file(erp, tmp_path / "catalog.csv")
