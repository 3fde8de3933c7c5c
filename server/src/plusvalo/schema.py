"""The database schema as the models describe it."""

import importlib
import pkgutil

from sqlalchemy import MetaData

from plusvalo import features
from plusvalo.core.database import Base


def load_metadata() -> MetaData:
    """Import every feature's `models` module and return the metadata of all tables."""
    for module in pkgutil.walk_packages(features.__path__, f"{features.__name__}."):
        if module.name.endswith(".models"):
            importlib.import_module(module.name)
    return Base.metadata
