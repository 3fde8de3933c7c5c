import asyncio
import ssl
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address

import pytest
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from plusvalo.providers.email import Email, SmtpEmailSender, SmtpSettings
from plusvalo.providers.errors import ProviderError
from tests.support.live_api import TIMEOUT_SECONDS
from tests.support.smtp_server import run_smtp_server

SENDER = "Plusvalo <codes@plusvalo.test>"
EMAIL = Email("ana@example.com", "Tu código", "Tu código es 123456.")


def send_email(mailbox, **fields):
    settings = SmtpSettings(
        host="127.0.0.1",
        port=mailbox.port,
        sender=SENDER,
        timeout_seconds=TIMEOUT_SECONDS,
        **fields,
    )
    asyncio.run(SmtpEmailSender(settings).send_email(EMAIL))


@pytest.fixture
def certificate_path(tmp_path):
    """A PEM file with a self-signed certificate for 127.0.0.1 and its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=localhost")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), serial_number=1)
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), critical=False
        )
        .sign(key, hashes.SHA256())
    )
    path = tmp_path / "smtp.pem"
    path.write_bytes(
        certificate.public_bytes(Encoding.PEM)
        + key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    )
    return path


@pytest.fixture
def tls_context(certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    return context


@pytest.fixture
def trusted_tls_context(tls_context, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    return tls_context


def test_message_arrives_with_its_headers_and_text(mailbox):
    send_email(mailbox, security="none")

    [message] = mailbox.messages
    assert (message["From"], message["To"], message["Subject"]) == (SENDER, EMAIL.to, EMAIL.subject)
    assert message.get_content().strip() == EMAIL.body


def test_server_without_starttls_is_refused_by_default(mailbox):
    with pytest.raises(ProviderError):
        send_email(mailbox)

    assert mailbox.messages == []


def test_untrusted_certificate_is_refused(tls_context):
    with run_smtp_server(tls_context=tls_context) as mailbox, pytest.raises(ProviderError):
        send_email(mailbox)

    assert mailbox.messages == []


def test_message_is_sent_after_starttls_and_login(trusted_tls_context):
    def check_login(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"plusvalo", b"secret"), handled=False)

    with run_smtp_server(
        tls_context=trusted_tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=check_login,
    ) as mailbox:
        send_email(mailbox, username="plusvalo", password="secret")

    assert len(mailbox.messages) == 1


def test_message_is_sent_over_implicit_tls(trusted_tls_context):
    with run_smtp_server(ssl_context=trusted_tls_context) as mailbox:
        send_email(mailbox, security="tls")

    assert len(mailbox.messages) == 1
