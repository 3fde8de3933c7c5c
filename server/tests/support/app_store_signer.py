"""Signs App Store documents with a generated certificate chain shaped like Apple's."""

import base64
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

_ASN1_NULL = b"\x05\x00"
_CA_KEY_USAGE = x509.KeyUsage(
    digital_signature=False,
    content_commitment=False,
    key_encipherment=False,
    data_encipherment=False,
    key_agreement=False,
    key_cert_sign=True,
    crl_sign=True,
    encipher_only=False,
    decipher_only=False,
)


class CertifiedKey:
    """A private key and its certificate, which is self-signed when `issuer` is None."""

    def __init__(self, name, issuer=None, *, marker_oid=None, is_ca=True, expiry_year=2030):
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name.from_rfc4514_string(f"CN={name}")
        issuer = issuer or self
        issuer_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(
            issuer.private_key.public_key()
        )
        builder = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(issuer.name)
            .public_key(self.private_key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
            .not_valid_after(datetime(expiry_year, 1, 1, tzinfo=UTC))
            .add_extension(x509.BasicConstraints(is_ca, None), critical=True)
            .add_extension(issuer_id, critical=False)
        )
        if is_ca:
            builder = builder.add_extension(_CA_KEY_USAGE, critical=True)
        if marker_oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), _ASN1_NULL)
            builder = builder.add_extension(marker, critical=False)
        certificate = builder.sign(issuer.private_key, hashes.SHA256())
        self.certificate_der = certificate.public_bytes(Encoding.DER)


TRUSTED_ROOT = CertifiedKey("Root")


class AppStoreSigner:
    def __init__(
        self,
        root=TRUSTED_ROOT,
        intermediate_oid="1.2.840.113635.100.6.2.1",
        leaf_oid="1.2.840.113635.100.6.11.1",
        leaf_expiry_year=2030,
    ):
        intermediate = CertifiedKey("Intermediate", root, marker_oid=intermediate_oid)
        leaf = CertifiedKey(
            "Leaf", intermediate, marker_oid=leaf_oid, is_ca=False, expiry_year=leaf_expiry_year
        )
        self.chain = [leaf, intermediate, root]

    def sign_payload(self, payload):
        """Return a JWS of `payload`, with its datetimes as epoch milliseconds."""
        claims = {
            name: int(value.timestamp() * 1000) if isinstance(value, datetime) else value
            for name, value in payload.items()
        }
        x5c = [base64.b64encode(link.certificate_der).decode() for link in self.chain]
        signing_key = jwt.Key.load(self.chain[0].private_key, "ES256")
        return jwt.encode(claims, signing_key, headers={"x5c": x5c})
