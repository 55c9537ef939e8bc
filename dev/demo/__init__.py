"""The Harbourline demo organisation."""
