"""The development entry point of the server."""
