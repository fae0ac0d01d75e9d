"""The association files with which Android and iOS open shared links in the app."""

from pydantic import JsonValue

from tappa.core.errors import NotFoundError
from tappa.core.settings import Settings

APP_ID = "app.tappa.cricket"
APP_LINK_PATTERNS = ("/c/*", "/ch/*", "/m/*", "/join/*")


def build_android_association(settings: Settings) -> JsonValue:
    if not settings.android_certificate_fingerprints:
        raise NotFoundError("ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    return [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": APP_ID,
                "sha256_cert_fingerprints": [*settings.android_certificate_fingerprints],
            },
        }
    ]


def build_apple_association(settings: Settings) -> JsonValue:
    if not settings.apple_team_id:
        raise NotFoundError("APPLE_TEAM_ID is not set")
    details: JsonValue = {
        "appIDs": [f"{settings.apple_team_id}.{APP_ID}"],
        "components": [{"/": pattern} for pattern in APP_LINK_PATTERNS],
    }
    return {"applinks": {"details": [details]}}
