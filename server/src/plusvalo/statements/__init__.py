"""Broker statements to rows. `parse.parse_statement` is the entry point."""
