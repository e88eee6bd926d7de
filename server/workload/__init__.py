"""Workload analysis as pure functions: no Django, no I/O, and `now` is a parameter."""
