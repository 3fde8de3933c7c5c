class ScriptedSummarizer:
    """Returns `template`, or raises `error` if it is set, and records its `calls`."""

    def __init__(self):
        self.template = "Tu cartera vale {total_value}."
        self.error = None
        self.calls = []

    def write_template(self, figures, language):
        self.calls.append((figures, language))
        if self.error:
            raise self.error
        return self.template
