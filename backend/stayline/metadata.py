from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

from stayline.database import Model


def load_metadata() -> MetaData:
    """Import the models.py of every feature package and return the complete metadata."""
    for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
        import_module(f"stayline.{models_path.parent.name}.models")
    return Model.metadata
