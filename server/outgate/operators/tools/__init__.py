"""One module for each tool, and the code that tools share. See docs/operators.md."""
