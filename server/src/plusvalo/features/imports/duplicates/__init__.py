"""Recognises one transaction in two sources. `matching.find_duplicates` applies the rules."""
