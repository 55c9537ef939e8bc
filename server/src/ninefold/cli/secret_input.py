import sys

import typer

from ninefold.errors import InvalidInputError


def read_secret(name: str) -> str:
    """Read one line of standard input, without showing it on a terminal."""
    if sys.stdin.isatty():
        return str(typer.prompt(f"Enter the {name}", hide_input=True, confirmation_prompt=True))
    # A file that was saved on Windows may start with a byte order mark.
    secret = sys.stdin.readline().removeprefix("\ufeff").rstrip("\r\n")
    if not secret:
        raise InvalidInputError(f"standard input has no {name}")
    return secret
