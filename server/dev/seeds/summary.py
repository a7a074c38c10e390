from assistant.services.summaries import write_summary_if_due


def load_seed() -> None:
    write_summary_if_due()
