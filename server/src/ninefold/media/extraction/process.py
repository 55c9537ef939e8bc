"""Runs an extractor in a subprocess, so that a parser's crash, hang or leak costs one file."""

import json
import os
import subprocess
import sys
from base64 import b64decode
from pathlib import Path

from ninefold.media.extraction.result import Extraction, FailureReason
from ninefold.media.limits import EXTRACTION_MEMORY_BYTES, EXTRACTION_TIMEOUT_SECONDS

# What the interpreter needs to start. The database URL and the secret key are not passed on.
_INHERITED_VARIABLES = ("HOME", "LD_LIBRARY_PATH", "PYTHONHOME", "PYTHONPATH")


def extract_in_subprocess(
    extractor: str,
    path: Path,
    *,
    timeout_seconds: float = EXTRACTION_TIMEOUT_SECONDS,
    memory_bytes: int = EXTRACTION_MEMORY_BYTES,
) -> Extraction:
    """Extract the file at `path`. A file that cannot be parsed gives a `failure_reason`."""
    command = [sys.executable, "-P", "-m", "ninefold.media.extraction"]
    try:
        process = subprocess.run(
            [*command, extractor, str(path), str(memory_bytes)],
            stdin=subprocess.DEVNULL,
            stdout=subprocess.PIPE,
            # Parsers' warnings can quote the file, and item text stays out of logs.
            stderr=subprocess.DEVNULL,
            env={name: os.environ[name] for name in _INHERITED_VARIABLES if name in os.environ},
            timeout=timeout_seconds,
            check=True,
        )
    except subprocess.TimeoutExpired:
        return Extraction(failure_reason=FailureReason.TIMEOUT)
    except subprocess.CalledProcessError:
        return Extraction(failure_reason=FailureReason.CRASH)
    text, thumbnail, failure_reason = json.loads(process.stdout)
    return Extraction(text, b64decode(thumbnail), failure_reason)
