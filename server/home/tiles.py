from importlib import import_module
from importlib.util import find_spec

from sources.tiles import HomeTile

_APP_NAMES = ["earthquakes", "weather", "transport", "indicators", "movies", "news", "assistant"]
_MODULES = [
    import_module(f"{name}.responses") for name in _APP_NAMES if find_spec(f"{name}.responses")
]

HOME_TILES: list[HomeTile] = [
    module.HOME_TILE for module in _MODULES if hasattr(module, "HOME_TILE")
]
