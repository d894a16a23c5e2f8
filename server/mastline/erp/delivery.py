"""Posts one signed part to the ERP."""

import hmac
import ssl
from functools import cache

import httpx

from mastline.core.clock import get_now
from mastline.erp.schemas import is_loopback_host

REQUEST_TIMEOUT = httpx.Timeout(60, connect=10)


class DeliveryError(Exception):
    """The message is shown to the administrator. It never quotes the ERP's response body."""


@cache
def load_ssl_context() -> ssl.SSLContext:
    return httpx.create_ssl_context()


def sign_body(signing_secret: str, timestamp: str, body: bytes) -> str:
    digest = hmac.digest(signing_secret.encode(), b"%b.%b" % (timestamp.encode(), body), "sha256")
    return f"sha256={digest.hex()}"


def post_part(url: str, signing_secret: str, idempotency_key: str, body: bytes) -> None:
    timestamp = str(int(get_now().timestamp()))
    headers = {
        "Content-Type": "application/json",
        "Idempotency-Key": idempotency_key,
        "X-Mastline-Timestamp": timestamp,
        "X-Mastline-Signature": sign_body(signing_secret, timestamp, body),
    }
    try:
        # Streamed, so that the response body is never read into memory.
        with httpx.stream(
            "POST",
            url,
            content=body,
            headers=headers,
            timeout=REQUEST_TIMEOUT,
            verify=load_ssl_context(),
            follow_redirects=False,
            # An outbound proxy cannot reach this machine's loopback address.
            trust_env=not is_loopback_host(httpx.URL(url).host),
        ) as response:
            status_code = response.status_code
    except httpx.TimeoutException as error:
        raise DeliveryError("The ERP did not answer in time.") from error
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        raise DeliveryError(
            "The ERP could not be reached. Check its address and its certificate."
        ) from error
    if not httpx.codes.is_success(status_code):
        raise DeliveryError(_describe_refusal(status_code))


def _describe_refusal(status_code: int) -> str:
    status = f"{status_code} {httpx.codes.get_reason_phrase(status_code)}".strip()
    if httpx.codes.is_redirect(status_code):
        return f"The ERP answered {status}. Redirects are not followed: enter the final address."
    if status_code in (httpx.codes.UNAUTHORIZED, httpx.codes.FORBIDDEN):
        return f"The ERP answered {status}. Check that it has the current signing secret."
    return f"The ERP answered {status}."
