"""Six-digit sign-in codes. Every `email` parameter is a normalized address."""

import hmac
import math
import secrets
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete

from homestretch.auth.models import SignInCodeRow
from homestretch.auth.schemas import normalize_code
from homestretch.errors import ApiError, ErrorCode, RateLimitedError
from homestretch.mail import Mail
from homestretch.resources import Resources
from homestretch.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=30)
MAX_ATTEMPT_COUNT = 5


def compute_keyed_hash(settings: Settings, message: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, message.encode(), "sha256").hex()


def consume_ip_quota(resources: Resources, client_ip: str) -> None:
    count_per_hour = resources.settings.sign_in_requests_per_ip_per_hour
    resources.rate_limiter.consume("sign-in limit per IP address", client_ip, count_per_hour)


def send_sign_in_code(
    db_session: Session, resources: Resources, email: str, client_ip: str
) -> None:
    """Replace the code of `email` and mail it. After a failure, the previous code stays valid."""
    settings = resources.settings
    consume_ip_quota(resources, client_ip)
    code = f"{secrets.randbelow(1_000_000):06d}"
    code_hash = compute_keyed_hash(settings, f"code:{email}:{code}")
    store_code_hash(db_session, email, code_hash, resources.clock.now())
    resources.rate_limiter.consume(
        "code limit per email address",
        compute_keyed_hash(settings, f"email:{email}"),
        settings.sign_in_codes_per_email_per_hour,
    )
    resources.mailer.send(compose_code_mail(email, code))


def store_code_hash(db_session: Session, email: str, code_hash: str, now: datetime) -> None:
    values = {"code_hash": code_hash, "created_at": now, "attempt_count": 0}
    stored_row = db_session.exec(
        insert(SignInCodeRow)
        .values(email=email, **values)
        .on_conflict_do_update(
            index_elements=["email"],
            set_=values,
            where=col(SignInCodeRow.created_at) <= now - RESEND_INTERVAL,
        )
        .returning(col(SignInCodeRow.email))
    ).first()
    if stored_row is None:
        remaining = db_session.get_one(SignInCodeRow, email).created_at + RESEND_INTERVAL - now
        raise RateLimitedError("code resend limit", math.ceil(remaining.total_seconds()))


def compose_code_mail(email: str, code: str) -> Mail:
    return Mail(
        recipient=email,
        subject=f"{code} is your Homestretch code",
        body=(
            f"Your Homestretch sign-in code is {code}.\n\n"
            f"It works once, for the next {CODE_LIFETIME.seconds // 60} minutes. "
            "If you didn't ask for it, you can ignore this email.\n"
        ),
    )


def verify_sign_in_code(
    db_session: Session, resources: Resources, email: str, code: str, client_ip: str
) -> None:
    """Consume the code of `email`, or raise `ApiError`. A mismatch commits the transaction."""
    consume_ip_quota(resources, client_ip)
    row = db_session.get(SignInCodeRow, email, with_for_update=True)
    if row is None or resources.clock.now() >= row.created_at + CODE_LIFETIME:
        raise ApiError(ErrorCode.CODE_EXPIRED, "code has expired or was already used")
    if row.attempt_count >= MAX_ATTEMPT_COUNT:
        raise ApiError(ErrorCode.TOO_MANY_ATTEMPTS, f"code allows {MAX_ATTEMPT_COUNT} attempts")
    code_hash = compute_keyed_hash(resources.settings, f"code:{email}:{normalize_code(code)}")
    if not hmac.compare_digest(row.code_hash, code_hash):
        row.attempt_count += 1
        # The exception rolls the request back, and the attempt must still count.
        db_session.commit()
        raise ApiError(ErrorCode.INVALID_CODE, "code does not match")
    db_session.delete(row)


def delete_expired_codes(db_session: Session, now: datetime) -> None:
    is_expired = col(SignInCodeRow.created_at) <= now - CODE_LIFETIME
    db_session.exec(delete(SignInCodeRow).where(is_expired))
