import io
import zipfile


def build_archive(csv_text="Date,USD,\n2025-03-03,1.0465,\n"):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w") as archive:
        archive.writestr("eurofxref-hist.csv", csv_text)
    return buffer.getvalue()
