"""Fuel calculations as pure functions: no database, no clock."""
