import gettext

import pytest
from babel.messages.pofile import read_po
from django.conf import settings

CATALOG_PATHS = sorted(settings.BASE_DIR.glob("*/locale/es/LC_MESSAGES/django.po"))


@pytest.mark.parametrize("path", CATALOG_PATHS, ids=lambda path: path.parents[3].name)
def test_compiled_catalog_has_every_translation(path):
    with path.open("rb") as source_file, path.with_suffix(".mo").open("rb") as compiled_file:
        messages = [message for message in read_po(source_file) if message.id]
        compiled = gettext.GNUTranslations(compiled_file)

    def translate_message(message):
        if message.pluralizable:
            return tuple(compiled.ngettext(*message.id, count) for count in (1, 2))
        if message.context:
            return compiled.pgettext(message.context, message.id)
        return compiled.gettext(message.id)

    expected = [
        message.string[:2] if message.pluralizable else message.string for message in messages
    ]
    assert list(map(translate_message, messages)) == expected
