import socketio

socket_application = socketio.ASGIApp(socketio.AsyncServer(async_mode="asgi"))
