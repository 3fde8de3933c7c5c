"""Reads uploaded files in the background, with a built-in parser or a language model."""
