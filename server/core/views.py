from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.health import check_dependencies
from core.serializers import ERROR_RESPONSES, HealthSerializer


class PublicView(APIView):
    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses={200: HealthSerializer, **ERROR_RESPONSES})
    def get(self, request: Request) -> Response:
        """Report whether PostgreSQL and Redis respond."""
        check_dependencies()
        return Response({"status": "ok"})
