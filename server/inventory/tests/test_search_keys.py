import pytest

from inventory.search_keys import list_gtins


@pytest.mark.parametrize(
    "code",
    [
        "9521101530001",
        " 9 521101 530001 ",
        "09521101530001",
        "]E09521101530001",
        "]C10109521101530001",
        "\x1d0109521101530001",
        "010952110153000110AB\x1d17271231",
        "10AB\x1d0109521101530001",
        "(01)09521101530001(10)AB",
        "0009521101530000001302095211015300013712",
        "https://example.com/01/09521101530001/10/AB",
    ],
)
def test_gtin_is_read_from_each_form(code):
    assert list_gtins(code) == ["09521101530001"]


@pytest.mark.parametrize(
    ("upc_e", "upc_a"),
    [
        ("04252614", "042100005264"),
        ("00985234", "009800000524"),
        ("01234543", "012340000053"),
        ("01234565", "012345000065"),
    ],
)
def test_upc_e_is_expanded(upc_e, upc_a):
    assert f"00{upc_a}" in list_gtins(upc_e)


@pytest.mark.parametrize("code", ["9521101530002", "0109521101530002", "1001", "", "²" * 8])
def test_other_text_is_no_gtin(code):
    assert list_gtins(code) == []
