"""The two stores, as the real receipt adapters see them."""

import json
from datetime import timedelta
from functools import cache
from urllib.parse import parse_qs

import httpx2
import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from tests.support.app_store_signer import AppStoreSigner

APP_ID = "com.plusvalo.app"
APPLE_ID = 1234567890
_TOKEN_URL = "https://oauth2.googleapis.com/token"
_PURCHASES_URL = (
    f"https://androidpublisher.googleapis.com/androidpublisher/v3/applications/{APP_ID}/purchases/"
)


def get_plan(user):
    account = user.get_json("/account")
    return account["plan"], account["planExpiresAt"]


class FakeAppStore:
    def __init__(self, clock):
        self.clock = clock
        self.signer = AppStoreSigner()
        self.period_start = clock.get_now()

    def sign_transaction(self, **fields):
        return self._sign_now(
            {
                "bundleId": APP_ID,
                "environment": "Production",
                "productId": "pro.monthly",
                "type": "Auto-Renewable Subscription",
                "originalTransactionId": "2000000001",
                "purchaseDate": self.period_start,
                "expiresDate": self.period_start + timedelta(days=30),
                **fields,
            }
        )

    def sign_renewal_info(self, **fields):
        return self._sign_now(
            {"originalTransactionId": "2000000001", "autoRenewStatus": 1, **fields}
        )

    def sign_notification(self, **data_fields):
        data = {
            "bundleId": APP_ID,
            "environment": "Production",
            "appAppleId": APPLE_ID,
            "status": 1,
            "signedTransactionInfo": self.sign_transaction(),
            "signedRenewalInfo": self.sign_renewal_info(),
        }
        return self._sign_now({"version": "2.0", "data": data | data_fields})

    def _sign_now(self, payload):
        return self.signer.sign_payload({"signedDate": self.clock.get_now(), **payload})


@cache
def _generate_service_account_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class FakeGooglePlay:
    """A handler for `httpx2.MockTransport`. `failure_statuses` is keyed by HTTP method."""

    def __init__(self):
        self.subscriptions = {}
        self.failure_statuses = {}
        self.acknowledged_tokens = []
        self.read_count = 0
        self.access_token_count = 0

    def build_key_file(self):
        private_key = _generate_service_account_key().private_bytes(
            Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
        )
        return json.dumps(
            {"client_email": "api@plusvalo.test", "private_key": private_key.decode()}
        )

    def set_subscription(self, token="token-1", state="ACTIVE", line_item=None, **fields):
        default_line_item = {
            "productId": "pro",
            "expiryTime": "2027-01-14T12:00:00.000000000Z",
            "autoRenewingPlan": {"autoRenewEnabled": True},
        }
        self.subscriptions[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "lineItems": [default_line_item | (line_item or {})],
            **fields,
        }

    def handle_request(self, request):
        if request.url == _TOKEN_URL:
            return self._issue_access_token(parse_qs(request.content.decode()))
        assert request.headers["Authorization"] == "Bearer access-token"
        if request.method in self.failure_statuses:
            return httpx2.Response(self.failure_statuses[request.method])
        path = str(request.url).removeprefix(_PURCHASES_URL)
        if request.method == "GET":
            return self._read_subscription(path.removeprefix("subscriptionsv2/tokens/"))
        token = path.removeprefix("subscriptions/pro/tokens/").removesuffix(":acknowledge")
        self.acknowledged_tokens.append(token)
        return httpx2.Response(204)

    def _issue_access_token(self, form):
        public_key = jwt.Key.load(_generate_service_account_key().public_key(), "RS256")
        options = {"verify_exp": False, "verify_iat": False}
        claims = jwt.decode(
            form["assertion"][0], public_key, ["RS256"], options, audience=_TOKEN_URL
        )
        assert form["grant_type"] == ["urn:ietf:params:oauth:grant-type:jwt-bearer"]
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        self.access_token_count += 1
        return httpx2.Response(200, json={"access_token": "access-token", "expires_in": 3599})

    def _read_subscription(self, token):
        self.read_count += 1
        if token not in self.subscriptions:
            return httpx2.Response(404)
        state = "ACKNOWLEDGED" if token in self.acknowledged_tokens else "PENDING"
        acknowledgement = {"acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{state}"}
        return httpx2.Response(200, json=self.subscriptions[token] | acknowledgement)
