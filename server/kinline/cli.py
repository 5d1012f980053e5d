"""Production entry of the operator's Flask commands: `kinline --help`."""

from flask.cli import FlaskGroup

from kinline.production import create_production_app

main = FlaskGroup(create_app=create_production_app, add_default_commands=False)
