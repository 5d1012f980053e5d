"""Runs the production entries, and the servers that they need, as processes on loopback."""
