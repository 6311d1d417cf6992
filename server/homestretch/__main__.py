from homestretch.cli import cli

cli(prog_name="python -m homestretch")
