import pytest

from pharmacies.phones import parse_phone


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("+56222345678", "+56222345678"),
        ("987654321", "+56987654321"),
        ("+560222345678", "+56222345678"),
        ("+56+56 987654321", "+56987654321"),
        ("+56075-2345678", "+56752345678"),
        ("+560222345678 anexo 12", "+56222345678"),
        ("+56652345678 / 987654321", "+56652345678"),
    ],
)
def test_valid_number_is_normalised(text, expected):
    assert parse_phone(text) == expected


@pytest.mark.parametrize(
    "text", ["", "+56", "+560", "2345678", "+5622345678", "+56sin teléfono", "852345678"]
)
def test_incomplete_number_is_dropped(text):
    assert parse_phone(text) == ""
