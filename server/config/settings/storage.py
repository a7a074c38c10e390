"""Settings for storage."""
