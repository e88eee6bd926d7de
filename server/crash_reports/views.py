from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.rate_limits import enforce_address_rate_limit
from core.serializers import ERROR_RESPONSES, validate_body
from core.views import PublicView
from crash_reports.serializers import CrashReportSerializer
from crash_reports.storage import save_report


class CrashReportView(PublicView):
    @extend_schema(
        operation_id="submitCrashReport",
        request=CrashReportSerializer,
        responses={204: None, **ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        """Store an anonymous crash report. Unknown fields are discarded."""
        enforce_address_rate_limit(scope="crash_report", request=request)
        save_report(validate_body(CrashReportSerializer, request))
        return Response(status=204)
