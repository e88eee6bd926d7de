from collections.abc import Iterator
from contextlib import contextmanager
from typing import cast
from uuid import UUID

from asgiref.sync import async_to_sync
from drf_spectacular.utils import OpenApiParameter, PolymorphicProxySerializer, extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from assistant.api.proposal_serializers import TaskProposalSerializer, VoiceResultSerializer
from assistant.api.report_serializers import WorkloadReportSerializer
from assistant.api.request_serializers import AssistantRunSerializer, VoiceRecordingSerializer
from assistant.errors import InvalidAudioError, ProviderUnavailableError
from assistant.progress import ProgressReporter
from assistant.services import run_assistant
from assistant.types import Mode, WorkloadReport
from assistant.voice import answer_recording
from billing.ai_access import authorize_ai_request, refund_ai_request
from core.serializers import ERROR_RESPONSES, serialize_response, validate_body
from identity.services import get_install_pk

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PARAMETER = OpenApiParameter(
    REQUEST_ID_HEADER,
    type=UUID,
    location=OpenApiParameter.HEADER,
    description="Enables progress events on the /ai/progress WebSocket, as their requestId.",
)
RUN_RESULT_SERIALIZER = PolymorphicProxySerializer(
    component_name="AssistantRunResult",
    serializers={
        Mode.CREATE.value: TaskProposalSerializer,
        Mode.PLAN.value: TaskProposalSerializer,
        Mode.ANALYZE.value: WorkloadReportSerializer,
    },
    resource_type_field_name="mode",
)


class RunView(APIView):
    @extend_schema(
        operation_id="runAssistant",
        parameters=[REQUEST_ID_PARAMETER],
        request=AssistantRunSerializer,
        responses={200: RUN_RESULT_SERIALIZER, **ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        """Propose tasks, plan a project or analyze the workload. Nothing is stored."""
        arguments = validate_body(AssistantRunSerializer, request)
        # request is in a reference cycle, which would retain the tasks until a full collection.
        cast(dict[str, object], request.data).pop("openTasks", None)
        progress = _create_progress_reporter(request)
        with _charge_quota(request):
            result = async_to_sync(run_assistant)(**arguments, progress=progress)
        if isinstance(result, WorkloadReport):
            return serialize_response(WorkloadReportSerializer, result)
        return serialize_response(TaskProposalSerializer, result)


class VoiceView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="answerVoiceRecording",
        parameters=[REQUEST_ID_PARAMETER],
        request=VoiceRecordingSerializer,
        responses={200: VoiceResultSerializer, **ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        """Transcribe a recording and propose tasks or changes. The audio is never stored."""
        arguments = validate_body(VoiceRecordingSerializer, request)
        progress = _create_progress_reporter(request)
        with _charge_quota(request):
            result = async_to_sync(answer_recording)(**arguments, progress=progress)
        return serialize_response(VoiceResultSerializer, result)


def _create_progress_reporter(request: Request) -> ProgressReporter:
    header = request.headers.get(REQUEST_ID_HEADER)
    try:
        request_id = None if header is None else UUID(header)
    except ValueError:
        raise ValidationError({REQUEST_ID_HEADER: "Expected a UUID."}) from None
    return ProgressReporter(install_pk=get_install_pk(request), request_id=request_id)


@contextmanager
def _charge_quota(request: Request) -> Iterator[None]:
    """Authorize and count request, and refund it if no model could process it."""
    grant = authorize_ai_request(install_pk=get_install_pk(request))
    try:
        yield
    except (ProviderUnavailableError, InvalidAudioError):
        refund_ai_request(grant)
        raise
