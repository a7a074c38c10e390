"""Production settings. A required variable has no default, so startup fails without it."""

from config.settings.accounts import *
from config.settings.api import *
from config.settings.base import *
from config.settings.environment import *
from config.settings.logs import *
from config.settings.providers import *
from config.settings.push import *
from config.settings.security import *
from config.settings.storage import *
from config.settings.tasks import *
