import re

# PostgreSQL refuses NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


def is_storable_text(text: str) -> bool:
    return UNSTORABLE_CHARACTER.search(text) is None


def to_camel_case(snake_case_name: str) -> str:
    first_word, *other_words = snake_case_name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)
