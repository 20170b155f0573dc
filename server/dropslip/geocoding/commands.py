from flask.cli import AppGroup

commands = AppGroup("addresses")
