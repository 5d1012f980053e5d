"""Development tooling. Nothing in `kinline` imports it, and the wheel does not contain it."""
