from threading import Event


class FakeExtractor:
    """Returns the scripted `rows` of each chunk. Clearing `resume_event` pauses later chunks."""

    def __init__(self):
        self.rows = []
        self.error = None
        self.chunks = []
        self.resume_event = Event()
        self.resume_event.set()

    def extract_rows(self, line_by_number, header_lines):
        self.chunks.append((dict(line_by_number), list(header_lines)))
        if len(self.chunks) > 1:
            self.resume_event.wait()
        if self.error:
            raise self.error
        return [row for row in self.rows if row.line_number in line_by_number]
