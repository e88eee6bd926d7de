"""The entry point: every computed fact of a workload report."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from workload.days import Day, build_days
from workload.moves import Move, apply_moves, propose_moves
from workload.ranking import Recommendation, rank_tasks
from workload.reasons import Reason, find_reasons
from workload.risk import Risk, assess_risk
from workload.tasks import Board, OpenTask, build_board


@dataclass(frozen=True, slots=True)
class Analysis:
    board: Board
    days: list[Day]
    reasons: list[Reason]
    risk: Risk
    recommendations: list[Recommendation]
    moves: list[Move]
    risk_after_moves: Risk


def analyze_workload(
    open_tasks: Sequence[OpenTask], *, now: datetime, time_zone: ZoneInfo
) -> Analysis:
    board = build_board(open_tasks, now=now, time_zone=time_zone)
    days = build_days(board)
    reasons = find_reasons(board, days)
    moves = propose_moves(days)
    risk = assess_risk(reasons)
    return Analysis(
        board=board,
        days=days,
        reasons=reasons,
        risk=risk,
        recommendations=rank_tasks(board, days),
        moves=moves,
        risk_after_moves=_assess_board(apply_moves(board, moves)) if moves else risk,
    )


def _assess_board(board: Board) -> Risk:
    return assess_risk(find_reasons(board, build_days(board)))
