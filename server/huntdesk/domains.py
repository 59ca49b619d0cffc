"""Discovery of the domain packages."""

from importlib import import_module
from pathlib import Path
from types import ModuleType


def import_domain_modules(module_name: str) -> list[ModuleType]:
    """Import `huntdesk.<domain>.<module_name>` from each domain that has it, alphabetically."""
    paths = sorted(Path(__file__).parent.glob(f"*/{module_name}.py"))
    return [import_module(f"huntdesk.{path.parent.name}.{module_name}") for path in paths]
