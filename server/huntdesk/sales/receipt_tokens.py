from hashlib import sha256

RECEIPT_TOKEN_PATTERN = r"^[0-9a-fA-F]{32}$"


def hash_receipt_token(receipt_token: str) -> str:
    """Hash the 128 bits that the hexadecimal `receipt_token` encodes, in either letter case."""
    return sha256(bytes.fromhex(receipt_token)).hexdigest()
