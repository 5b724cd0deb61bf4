from hashlib import sha256


def compute_digest(text: str) -> bytes:
    """Return the SHA-256 digest that is stored in place of a token, a code or an address."""
    return sha256(text.encode()).digest()
