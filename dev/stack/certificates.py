from datetime import UTC, datetime, timedelta
from pathlib import Path

import trustme

CERTIFICATE_DIRECTORY = Path(__file__).resolve().parent.parent / ".certs"
CA_FILE = CERTIFICATE_DIRECTORY / "ca.pem"
CERTIFICATE_FILE = CERTIFICATE_DIRECTORY / "localhost.pem"


def create_certificates() -> None:
    """Write a CA certificate and a localhost certificate with its key, unless they exist.

    The CA's private key is discarded, so a device that trusts the CA trusts nothing else.
    """
    if CERTIFICATE_FILE.exists():
        return
    CERTIFICATE_DIRECTORY.mkdir(exist_ok=True)
    authority = trustme.CA(organization_name="Tallybin development")
    authority.cert_pem.write_to_path(CA_FILE)
    # iOS refuses a server certificate that is valid for more than 825 days.
    not_before = datetime.now(UTC) - timedelta(days=1)
    certificate = authority.issue_cert(
        "localhost", "127.0.0.1", not_before=not_before, not_after=not_before + timedelta(days=820)
    )
    certificate.private_key_and_cert_chain_pem.write_to_path(CERTIFICATE_FILE)
