import pytest

from erp.units import normalize_unit


@pytest.mark.parametrize(
    "name", ["pcs", "EA", "Units", "Stk", "Stk.", " STÜCK ", "Unité(s)", "H87"]
)
def test_piece_unit_becomes_pcs(name):
    assert normalize_unit(name) == "pcs"


@pytest.mark.parametrize("name", ["kg", "m", "L", "Dozens", "Pack of 6"])
def test_other_unit_is_unchanged(name):
    assert normalize_unit(name) == name
