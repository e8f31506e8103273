"""The money rules, as pure functions on integer cents."""
