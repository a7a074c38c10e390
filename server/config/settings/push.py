"""Settings for push."""
