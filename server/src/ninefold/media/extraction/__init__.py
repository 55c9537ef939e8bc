"""Text and thumbnail extraction.

Each format's module has one `extract_file(path) -> Extraction`. The modules run only in the
subprocess that `process` starts, which imports just the one that it needs.
"""
