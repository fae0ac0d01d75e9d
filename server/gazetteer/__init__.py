"""Builds the bundled gazetteer from open data. See docs/data-credits.md."""
