"""The production application, which `ninefold serve` runs."""

from ninefold.config import Config, load_config
from ninefold.main import create_app
from ninefold.worker import CeleryJobQueue

config = load_config(Config)
app = create_app(config, CeleryJobQueue(config))
