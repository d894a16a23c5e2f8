"""Turns the bytes of a spreadsheet into typed rows. Nothing here uses the database."""
