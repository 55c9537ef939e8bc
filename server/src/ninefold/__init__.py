"""The Ninefold server: one search across an organisation's office apps."""
