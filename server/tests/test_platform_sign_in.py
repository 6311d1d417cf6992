import hashlib
import json
import time
from dataclasses import replace
from functools import partial
from http.server import SimpleHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from homestretch.auth.jwks_verifier import IdentitySettings, JwksIdentityVerifier
from tests.support import get_error, run_concurrently

NONCE = "random-value-from-the-phone"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
GOOGLE_CLAIMS = {"iss": "https://accounts.google.com", "aud": "google-client"}


def create_verifier(key_set_url, google_client_ids="older-client, google-client"):
    settings = IdentitySettings(apple_client_ids="app.bundle", google_client_ids=google_client_ids)
    return JwksIdentityVerifier(
        {
            provider: replace(config, key_set_url=key_set_url)
            for provider, config in settings.build_provider_configs().items()
        }
    )


def create_token(key=PRIVATE_KEY, algorithm="RS256", key_id="current", **overrides):
    """A valid Apple token. An override of None omits that claim."""
    claims = {
        "iss": "https://appleid.apple.com",
        "aud": "app.bundle",
        "sub": "001234.abcd",
        "exp": time.time() + 600,
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
    } | overrides
    claims = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode(claims, jwt.Key.load(key, algorithm), algorithm, {"kid": key_id})


def sign_in(client, token, provider="apple"):
    body = {"provider": provider, "identityToken": token, "nonce": NONCE}
    return client.post("/auth/platform", json=body)


@pytest.fixture(scope="module")
def key_set_url(tmp_path_factory):
    directory = tmp_path_factory.mktemp("keys")
    key = RSAAlgorithm.to_jwk(PRIVATE_KEY.public_key(), as_dict=True)
    key |= {"kid": "current", "use": "sig", "alg": "RS256"}
    (directory / "keys.json").write_text(json.dumps({"keys": [key]}))
    handler = partial(SimpleHTTPRequestHandler, directory=directory)
    with ThreadingHTTPServer(("127.0.0.1", 0), handler) as server:
        Thread(target=server.serve_forever, daemon=True).start()
        yield f"http://127.0.0.1:{server.server_port}/keys.json"
        server.shutdown()


@pytest.fixture
def identity_verifier(key_set_url):
    return create_verifier(key_set_url)


def test_token_without_an_email_creates_an_account(client):
    result = sign_in(client, create_token()).json()

    user = client.get("/me", headers={"Authorization": f"Bearer {result['token']}"}).json()
    assert (user["id"], user["email"]) == (result["user"]["id"], None)


@pytest.mark.parametrize("issuer", ["https://accounts.google.com", "accounts.google.com"])
def test_both_google_issuers_are_accepted(client, issuer):
    token = create_token(iss=issuer, aud="google-client")

    assert sign_in(client, token, "google").status_code == 200


def test_subject_keeps_its_account_when_its_email_changes(client):
    first, second = (
        sign_in(client, create_token(email=email, email_verified=True)).json()["user"]
        for email in ("old@example.com", "new@example.com")
    )

    assert second == first


def test_concurrent_first_sign_ins_share_one_account(client):
    responses = run_concurrently(*[partial(sign_in, client, create_token())] * 4)

    assert len({response.json()["user"]["id"] for response in responses}) == 1


def test_same_subject_at_another_provider_is_another_account(client):
    apple_user = sign_in(client, create_token()).json()["user"]
    google_user = sign_in(client, create_token(**GOOGLE_CLAIMS), "google").json()["user"]

    assert google_user["id"] != apple_user["id"]


@pytest.mark.parametrize(
    ("email_verified", "is_linked"),
    [(True, True), ("true", True), (False, False), ("false", False), (None, False)],
)
def test_only_a_verified_email_links_to_an_account(client, member, email_verified, is_linked):
    token = create_token(email=member.email.upper(), email_verified=email_verified)

    assert (sign_in(client, token).json()["user"]["id"] == str(member.id)) == is_linked


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"key": rsa.generate_private_key(65537, 2048)}, id="wrong signature"),
        pytest.param({"key": "k" * 32, "algorithm": "HS256"}, id="wrong algorithm"),
        pytest.param({"key_id": "retired"}, id="unknown key"),
        pytest.param({"iss": "https://issuer.example"}, id="wrong issuer"),
        pytest.param({"aud": "another.app"}, id="wrong audience"),
        pytest.param(GOOGLE_CLAIMS, id="wrong provider"),
        pytest.param({"exp": 1_000_000_000}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"sub": None}, id="no subject"),
        pytest.param({"nonce": NONCE}, id="unhashed nonce"),
        pytest.param({"nonce": None}, id="no nonce"),
    ],
)
def test_invalid_token_is_refused(client, overrides):
    assert get_error(sign_in(client, create_token(**overrides))) == (400, "invalid_identity_token")


@pytest.mark.parametrize("token", ["not a token", "a.b.c", "é.\x00.日"])
def test_malformed_token_is_refused(client, token):
    assert get_error(sign_in(client, token)) == (400, "invalid_identity_token")


class TestUnconfiguredProvider:
    @pytest.fixture
    def identity_verifier(self, key_set_url):
        return create_verifier(key_set_url, google_client_ids="")

    def test_is_reported_as_absent(self, client):
        assert client.get("/auth/providers").json() == {"apple": True, "google": False}

    def test_is_refused(self, client):
        response = sign_in(client, create_token(**GOOGLE_CLAIMS), "google")

        assert get_error(response) == (400, "invalid_identity_token")


class TestUnreachableKeySet:
    @pytest.fixture
    def identity_verifier(self, closed_port):
        return create_verifier(f"http://127.0.0.1:{closed_port}/keys.json")

    def test_is_reported_as_an_outage(self, client):
        assert get_error(sign_in(client, create_token())) == (503, "service_unavailable")
