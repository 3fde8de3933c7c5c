"""The interpretation of rows that the brokers' parsers share."""
