"""A WebAuthn authenticator with one ES256 credential."""

import hashlib
import json
import os
from dataclasses import dataclass, field

import cbor2
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import base64url_to_bytes, bytes_to_base64url

_USER_PRESENT = 0x01
_USER_VERIFIED = 0x04
_ATTESTED_CREDENTIAL = 0x40


@dataclass
class SoftwareAuthenticator:
    origin: str
    verifies_user: bool = True
    sign_count: int = 0
    user_handle: bytes = b""
    credential_id: bytes = field(default_factory=lambda: os.urandom(32))
    private_key: ec.EllipticCurvePrivateKey = field(
        default_factory=lambda: ec.generate_private_key(ec.SECP256R1())
    )

    def create_credential(self, options):
        self.user_handle = base64url_to_bytes(options["user"]["id"])
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        aaguid = bytes(16)
        authenticator_data = (
            self._build_authenticator_data(options["rp"]["id"], _ATTESTED_CREDENTIAL)
            + aaguid
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + cbor2.dumps(cose_key)
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self._serialize_credential(
            clientDataJSON=self._build_client_data("webauthn.create", options),
            attestationObject=cbor2.dumps(attestation),
        )

    def get_credential(self, options):
        client_data = self._build_client_data("webauthn.get", options)
        authenticator_data = self._build_authenticator_data(options["rpId"])
        message = authenticator_data + hashlib.sha256(client_data).digest()
        return self._serialize_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(message, ec.ECDSA(hashes.SHA256())),
            userHandle=self.user_handle,
        )

    def _build_client_data(self, ceremony_type, options):
        fields = {"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(fields).encode()

    def _build_authenticator_data(self, rp_id, flags=0):
        flags |= _USER_PRESENT | (_USER_VERIFIED if self.verifies_user else 0)
        rp_id_hash = hashlib.sha256(rp_id.encode()).digest()
        return rp_id_hash + bytes([flags]) + self.sign_count.to_bytes(4)

    def _serialize_credential(self, **response):
        credential_id = bytes_to_base64url(self.credential_id)
        return {
            "id": credential_id,
            "rawId": credential_id,
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }


def build_registration_body(user, authenticator, name="iPhone"):
    challenge = user.post_json("/passkeys/options")
    credential = authenticator.create_credential(challenge["options"])
    return {"challengeId": challenge["challengeId"], "credential": credential, "name": name}


def register_passkey(user, authenticator, name="iPhone"):
    return user.post("/passkeys", json=build_registration_body(user, authenticator, name))
