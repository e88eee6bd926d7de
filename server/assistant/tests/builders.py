"""Request bodies, model output and audio for the assistant's tests."""

import io
import math
from array import array

import av

# Monday 09:00 in New York.
CLOCK = {"tz": "America/New_York", "now": "2027-01-11T14:00:00Z"}
# The app's recording settings.
SAMPLE_RATE = 16_000
BIT_RATE = 32_000


def build_run_body(mode="create", **overrides):
    return {"mode": mode, "prompt": "call the dentist tomorrow at 5pm", **CLOCK, **overrides}


def build_open_task(**overrides):
    return {
        "title": "Send the invoice",
        "status": "todo",
        "priority": "medium",
        "dueAt": None,
        "subtaskCount": 0,
        "doneSubtaskCount": 0,
        **overrides,
    }


def build_task_output(**overrides):
    return {
        "title": "Call the dentist",
        "description": "",
        "priority": "medium",
        "dueDate": None,
        "dueTime": None,
        "tagNames": [],
        "subtaskTitles": [],
        **overrides,
    }


def build_create_output(**task_overrides):
    return {"title": "Dentist", "tasks": [build_task_output(**task_overrides)]}


def build_plan_task(task_id, due_date="2027-01-20", depends_on=(), **overrides):
    return build_task_output(id=task_id, dueDate=due_date, dependsOn=list(depends_on), **overrides)


def build_phase(*tasks, name="Build", start_date="2027-01-11"):
    return {"name": name, "startDate": start_date, "tasks": list(tasks)}


def build_plan_output(*phases, **overrides):
    defaults = {"title": "Launch", "deadlineDate": None, "deadlineTime": None}
    return {**defaults, "phases": list(phases), **overrides}


def build_voice_output(**overrides):
    return {"requestsAnalysis": False, "tasks": [], "changes": [], "reply": "Okay?", **overrides}


def build_change_output(**overrides):
    unchanged_fields = dict.fromkeys(["status", "priority", "dueDate", "dueTime"])
    return {"taskQuery": "dentist", **unchanged_fields, "removesDueDate": False, **overrides}


def encode_tone(*, seconds=1, amplitude=0.3, container_format="ipod", codec="aac"):
    """Return a 200 Hz tone. The defaults give the M4A format that phones record."""
    size = SAMPLE_RATE // 200
    period = array("f", (amplitude * math.sin(math.tau * index / size) for index in range(size)))
    samples = period * round(200 * seconds)
    frame = av.AudioFrame(format="flt", layout="mono", samples=len(samples))
    frame.planes[0].update(samples.tobytes())
    frame.sample_rate = SAMPLE_RATE
    buffer = io.BytesIO()
    with av.open(buffer, mode="w", format=container_format) as container:
        stream = container.add_stream(codec, rate=SAMPLE_RATE, layout="mono", bit_rate=BIT_RATE)
        container.mux(stream.encode(frame) + stream.encode(None))
    return buffer.getvalue()
