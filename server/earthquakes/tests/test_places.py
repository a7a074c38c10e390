import pytest
from django.utils import translation

from earthquakes.places import format_place


@pytest.mark.parametrize(
    ("place", "language", "expected"),
    [
        ("12 km al SO de Mina Los Pelambres", "en", "12 km SW of Mina Los Pelambres"),
        ("12 km al O de Ovalle", "es", "12 km al O de Ovalle"),
        ("9 km al N de San Pedro de Atacama", "en", "9 km N of San Pedro de Atacama"),
        ("40 km WNW of Ovalle, Chile", "es", "40 km al ONO de Ovalle"),
        ("40 km E of Mendoza, Argentina", "es", "40 km al E de Mendoza, Argentina"),
        ("Drake Passage", "es", "Drake Passage"),
        ("", "es", "Lugar sin nombre"),
    ],
)
def test_place_follows_the_active_language(place, language, expected):
    with translation.override(language):
        assert format_place(place) == expected
