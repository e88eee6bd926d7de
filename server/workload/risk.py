"""The risk level that follows from the reasons."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum

from workload.reasons import Reason

POINTS_PER_LEVEL = 30


class RiskLevel(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


@dataclass(frozen=True, slots=True)
class Risk:
    level: RiskLevel
    gauge_position: float
    """From 0 to 1; each level occupies one third."""


def sum_points(reasons: Iterable[Reason]) -> float:
    return sum(reason.points for reason in reasons)


def assess_risk(reasons: Iterable[Reason]) -> Risk:
    points = sum_points(reasons)
    levels = list(RiskLevel)
    return Risk(
        level=levels[min(int(points // POINTS_PER_LEVEL), len(levels) - 1)],
        gauge_position=min(points / (POINTS_PER_LEVEL * len(levels)), 1),
    )
