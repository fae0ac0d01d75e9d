"""The figures that the terms and the privacy policy state, from the code that enforces them."""

from datetime import date, timedelta

from tappa.auth.code_requests import CODE_LIFETIME
from tappa.auth.registration import TERMS_VERSION
from tappa.auth.sessions import SESSION_LIFETIME
from tappa.core.idempotency import IDEMPOTENCY_KEY_LIFETIME
from tappa.matches.actions import PHONE_SHARING_RETENTION
from tappa.notifications.service import NOTIFICATION_LIFETIME
from tappa.reports.reviews import AUTO_HIDE_REPORT_COUNT

POLICY_VALUES = {
    "effective_date": date.fromisoformat(TERMS_VERSION),
    "code_minutes": CODE_LIFETIME // timedelta(minutes=1),
    "session_days": SESSION_LIFETIME.days,
    "idempotency_days": IDEMPOTENCY_KEY_LIFETIME.days,
    "notification_days": NOTIFICATION_LIFETIME.days,
    "phone_sharing_hours": PHONE_SHARING_RETENTION // timedelta(hours=1),
    "auto_hide_report_count": AUTO_HIDE_REPORT_COUNT,
}
