"""Decides what each row would do to the ledger. `pipeline.review_rows` runs the steps."""
