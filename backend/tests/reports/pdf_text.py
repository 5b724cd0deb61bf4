import io

from pypdf import PdfReader


async def fetch_report_pages(account, path="/export/2025.pdf"):
    """Return the text of each page, with each run of whitespace as one space."""
    response = await account.client.get(path)
    reader = PdfReader(io.BytesIO(response.raise_for_status().content))
    return [" ".join(page.extract_text().split()) for page in reader.pages]


async def fetch_report_text(account, path="/export/2025.pdf"):
    return " ".join(await fetch_report_pages(account, path))
