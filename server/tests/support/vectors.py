import json
from pathlib import Path

import pytest

VECTOR_DIRECTORY = Path(__file__).parents[1] / "vectors"


def parametrize_vectors(name):
    """Run a test once for each `case` of a file that the app's tests also run."""
    cases = json.loads((VECTOR_DIRECTORY / f"{name}.json").read_text())
    return pytest.mark.parametrize("case", cases, ids=lambda case: case["name"])
