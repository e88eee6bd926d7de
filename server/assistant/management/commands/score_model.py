import asyncio
import statistics
import time
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand

from assistant.evaluation.cases import load_cases
from assistant.evaluation.scoring import score_case


class Command(BaseCommand):
    help = "Score AI_CHAT_MODEL on the labelled prompts, with one provider request per prompt."

    def handle(self, *args: Any, **options: Any) -> None:
        asyncio.run(self._score_cases())

    async def _score_cases(self) -> None:
        outcomes_by_mode: dict[str, list[bool]] = {}
        durations: list[float] = []
        for case in load_cases():
            started_at = time.perf_counter()
            failures = await score_case(case)
            durations.append(time.perf_counter() - started_at)
            outcomes_by_mode.setdefault(case.mode, []).append(not failures)
            self.stdout.write(f"{'FAIL' if failures else 'pass'}  {case.mode}: {case.name}")
            for failure in failures:
                self.stdout.write(f"      {failure}")

        self.stdout.write(f"\nModel: {settings.AI_CHAT_MODEL}")
        for mode, outcomes in outcomes_by_mode.items():
            self.stdout.write(f"{mode}: {sum(outcomes)}/{len(outcomes)}")
        pass_count = sum(map(sum, outcomes_by_mode.values()))
        self.stdout.write(f"total: {pass_count}/{len(durations)}")
        self.stdout.write(
            f"seconds: median {statistics.median(durations):.1f}, maximum {max(durations):.1f}"
        )
