"""The assistant's operations. None of them uses the database or stores its input."""

from collections.abc import Mapping, Sequence

from assistant import prompts
from assistant.model_output import AnalysisOutput, CreateOutput, PlanOutput
from assistant.narrative import build_report, describe_facts
from assistant.progress import ProgressReporter
from assistant.proposals import build_plan, build_task_list
from assistant.provider import OutputT, open_provider
from assistant.types import Mode, Proposal, UserClock, WorkloadReport
from workload.analysis import analyze_workload
from workload.tasks import OpenTask


async def run_assistant(
    *,
    mode: Mode,
    prompt: str,
    clock: UserClock,
    progress: ProgressReporter,
    open_tasks: Sequence[OpenTask] = (),
) -> Proposal | WorkloadReport:
    if mode == Mode.ANALYZE:
        return await create_report(
            question=prompt, open_tasks=open_tasks, clock=clock, progress=progress
        )
    if mode == Mode.PLAN:
        return await propose_plan(prompt=prompt, clock=clock, progress=progress)
    return await propose_tasks(prompt=prompt, clock=clock, progress=progress)


async def propose_tasks(*, prompt: str, clock: UserClock, progress: ProgressReporter) -> Proposal:
    user_input = prompts.describe_request(prompt, clock)
    output = await _generate_output(CreateOutput, prompts.CREATE_INSTRUCTIONS, user_input, progress)
    return build_task_list(output, clock)


async def propose_plan(*, prompt: str, clock: UserClock, progress: ProgressReporter) -> Proposal:
    user_input = prompts.describe_request(prompt, clock)
    output = await _generate_output(PlanOutput, prompts.PLAN_INSTRUCTIONS, user_input, progress)
    return build_plan(output, clock)


async def create_report(
    *, question: str, open_tasks: Sequence[OpenTask], clock: UserClock, progress: ProgressReporter
) -> WorkloadReport:
    analysis = analyze_workload(open_tasks, now=clock.now, time_zone=clock.time_zone)
    user_input = {
        "today": prompts.describe_date(clock.today),
        "facts": describe_facts(analysis),
        "question": question,
    }
    output = await _generate_output(
        AnalysisOutput, prompts.ANALYZE_INSTRUCTIONS, user_input, progress
    )
    return build_report(analysis, output)


async def _generate_output(
    output_type: type[OutputT],
    instructions: str,
    user_input: Mapping[str, object],
    progress: ProgressReporter,
) -> OutputT:
    async with open_provider() as provider:
        return await provider.generate_output(
            output_type, instructions=instructions, user_input=user_input, progress=progress
        )
