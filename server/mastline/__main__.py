from mastline.cli import cli

cli(prog_name="python -m mastline")
