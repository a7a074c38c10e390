import pytest

from core.text import format_title_case


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" AV. PEDRO  DE VALDIVIA", "Av. Pedro de Valdivia"),
        ("SIGLO XXI", "Siglo XXI"),
        ("FARMACIA VIVI", "Farmacia Vivi"),
        ("PRAT 120 A", "Prat 120 A"),
        ("PRAT 120 LOCAL A 2", "Prat 120 Local A 2"),
        ("O'HIGGINS", "O'Higgins"),
        ("MOLLY'S 1ST TOUR", "Molly's 1st Tour"),
        ("PUDÚ: EN APUROS", "Pudú: En Apuros"),
    ],
)
def test_upper_case_name_gets_title_case(text, expected):
    assert format_title_case(text) == expected
