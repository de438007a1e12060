"""The report's texts in each of the app's languages."""

import json
from pathlib import Path
from typing import TypedDict


class ReportTexts(TypedDict):
    subject: str
    body: str
    columns: list[str]
    reasons: dict[str, str]
    confirmed_empty: str


TEXTS_BY_LANGUAGE: dict[str, ReportTexts] = json.loads(
    Path(__file__).with_suffix(".json").read_text(encoding="utf-8")
)
