from pathlib import Path

import pytest

# Fixture modules import each other's helpers, sometimes before pytest loads them as plugins.
pytest.register_assert_rewrite("tests.fixtures")

pytest_plugins = [
    f"tests.fixtures.{path.stem}" for path in sorted(Path(__file__).parent.glob("fixtures/*.py"))
]
