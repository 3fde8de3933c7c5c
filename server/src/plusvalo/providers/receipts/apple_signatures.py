"""Offline verification of the JWS documents that the App Store signs."""

import base64
from datetime import datetime
from typing import Annotated, Literal, TypeVar

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509 import verification
from pydantic import AwareDatetime, BaseModel, Field

from plusvalo.domain.values import JSON_CONFIG
from plusvalo.providers.receipts.protocol import InvalidReceiptError

# Without these markers, any other certificate under Apple's root could sign a receipt.
_LEAF_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
_INTERMEDIATE_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

_VERIFICATION_ERRORS = (
    OverflowError,
    ValueError,
    jwt.PyJWTError,
    verification.VerificationError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)


class SignedPayload(BaseModel):
    """Apple's times are epoch milliseconds, which Pydantic recognises by their magnitude."""

    model_config = JSON_CONFIG

    signed_date: AwareDatetime


class _Header(BaseModel):
    alg: Literal["ES256"]
    x5c: Annotated[list[str], Field(min_length=3, max_length=3)]


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def verify_signed_payload(
    token: str, payload_type: type[PayloadT], root_certificate: x509.Certificate
) -> PayloadT:
    """Return the payload of `token` if its certificates lead to `root_certificate`."""
    try:
        header = _Header.model_validate(jwt.get_unverified_header(token))
        unverified_claims = jwt.decode(token, options={"verify_signature": False})
        signed_date = SignedPayload.model_validate(unverified_claims).signed_date
        public_key = _verify_chain(header.x5c, root_certificate, signed_date)
        return payload_type.model_validate(jwt.decode(token, public_key, algorithms=["ES256"]))
    except _VERIFICATION_ERRORS as error:
        raise InvalidReceiptError(f"JWS verification failed with {type(error).__name__}") from None


def _verify_chain(
    encoded_certificates: list[str], root_certificate: x509.Certificate, signed_date: datetime
) -> jwt.Key:
    """Return the leaf's key. The third certificate, the sender's own root, is ignored."""
    leaf, intermediate = (
        x509.load_der_x509_certificate(base64.b64decode(encoded, validate=True))
        for encoded in encoded_certificates[:2]
    )
    verifier = (
        verification.PolicyBuilder()
        .store(verification.Store([root_certificate]))
        .time(signed_date)
        # The default leaf policy requires a subject alternative name, which Apple's leaf lacks.
        .extension_policies(
            ca_policy=verification.ExtensionPolicy.webpki_defaults_ca(),
            ee_policy=verification.ExtensionPolicy.permit_all(),
        )
        .build_client_verifier()
    )
    leaf_issuer = verifier.verify(leaf, [intermediate]).chain[1:2]
    if leaf_issuer != [intermediate]:
        raise InvalidReceiptError("x5c[0] is not issued by x5c[1]")
    leaf.extensions.get_extension_for_oid(_LEAF_MARKER_OID)
    intermediate.extensions.get_extension_for_oid(_INTERMEDIATE_MARKER_OID)
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise InvalidReceiptError("x5c[0] has no elliptic curve key")
    return jwt.Key.load(public_key, "ES256")
