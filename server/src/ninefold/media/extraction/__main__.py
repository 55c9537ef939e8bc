"""The extraction subprocess: `python -m ninefold.media.extraction EXTRACTOR PATH MEMORY_BYTES`.

Prints the `Extraction` as JSON. Every import here runs once for each file, so keep them few.
"""

import json
import resource
import signal
import sys
from base64 import b64encode
from importlib import import_module
from pathlib import Path

from ninefold.media.extraction.result import Extraction, ExtractionError, FailureReason
from ninefold.media.limits import EXTRACTION_TIMEOUT_SECONDS


def limit_resources(memory_bytes: int) -> None:
    # The parent enforces the timeout. The alarm ends this process if the parent was killed.
    signal.alarm(EXTRACTION_TIMEOUT_SECONDS + 5)
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # macOS rejects an address space limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (memory_bytes, memory_bytes))


def run_extractor(extractor: str, path: Path) -> Extraction:
    module = import_module(f"ninefold.media.extraction.{extractor}")
    try:
        extraction: Extraction = module.extract_file(path)
    except ExtractionError as error:
        return Extraction(failure_reason=error.reason)
    except MemoryError:
        return Extraction(failure_reason=FailureReason.MEMORY)
    except Exception:  # Parsers raise arbitrary exception types on malformed input.
        return Extraction(failure_reason=FailureReason.CORRUPT)
    return extraction


def main() -> None:
    extractor, path, memory_bytes = sys.argv[1:]
    limit_resources(int(memory_bytes))
    text, thumbnail, failure_reason = run_extractor(extractor, Path(path))
    sys.stdout.write(json.dumps([text, b64encode(thumbnail).decode(), failure_reason]))


if __name__ == "__main__":
    main()
