"""The tax engine applied to hypothetical trades. Nothing here changes a calculation."""
