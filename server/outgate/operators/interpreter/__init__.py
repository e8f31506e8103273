"""Turns a request to an operator into one tool call. See docs/operator-interpreter.md."""
