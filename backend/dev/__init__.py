"""Development entry points and tools. The production server runs without this package."""

from importlib.util import find_spec

if find_spec("pyrosm") is None:
    raise SystemExit("The server's packages are not installed: run `poetry -C backend install`.")
