"""Development tooling. The released server imports nothing from this package."""
