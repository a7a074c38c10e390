from rest_framework.exceptions import ValidationError
from rest_framework.renderers import JSONRenderer

from core.error_handlers import handle_api_exception


def test_message_that_quotes_a_lone_surrogate_can_be_rendered():
    response = handle_api_exception(ValidationError({"kind": "\ud800 is not a choice."}), {})

    assert b"ud800 is not a choice." in JSONRenderer().render(response.data)
