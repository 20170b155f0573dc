from flask import Flask
from flask_socketio import SocketIO

socket_server = SocketIO()


def register_socket_server(app: Flask) -> None:
    socket_server.init_app(app, message_queue=app.config["REDIS_URL"], transports=["websocket"])
