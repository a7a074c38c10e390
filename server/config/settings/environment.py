from pathlib import Path

from environ import Env

env = Env()

BASE_DIR = Path(__file__).resolve().parents[2]
REDIS_URL = env.str("REDIS_URL")
# Separates installations that share one Redis database.
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="altiro:")
