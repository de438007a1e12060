from erp.values import PIECE_UNIT

PIECE_UNIT_NAMES = {
    *("c62", "h87", "nar", "pce"),  # UN/ECE Recommendation 20 and EDIFACT
    *("ea", "each", "nos", "pc", "pcs", "piece", "pieces", "unit", "units", "unit(s)"),
    *("st", "stck", "stk", "stück", "einheit", "einheiten", "einheit(en)"),  # German
    *("pièce", "pièces", "unité", "unités", "unité(s)"),  # French
    *("pieza", "piezas", "pza", "ud", "uds", "unidad", "unidades"),  # Spanish
    *("pezzi", "pezzo", "pz", "unità"),  # Italian
    *("un", "unidade"),  # Portuguese
    *("stuk", "stuks", "stuk(s)"),  # Dutch
    *("szt", "sztuka", "sztuki"),  # Polish
}


def normalize_unit(unit_name: str) -> str:
    """Return "pcs" for any name of the piece unit, and every other name without outer spaces."""
    name = unit_name.strip()
    return PIECE_UNIT if name.casefold().removesuffix(".") in PIECE_UNIT_NAMES else name
