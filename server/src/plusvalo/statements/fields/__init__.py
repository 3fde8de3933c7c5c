"""Reads numbers, dates and labels from tables and PDF notices."""
