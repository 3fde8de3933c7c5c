"""Serves the API for DATABASE_URL on the listening socket whose descriptor is the argument."""

import socket
import sys

import uvicorn

from dev.databases import get_database_url
from dev.environment import create_development_environment
from plusvalo.app import create_app
from plusvalo.core.clock import Clock

if __name__ == "__main__":
    app = create_app(create_development_environment(get_database_url(), Clock()).context)
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning"))
    server.run([socket.socket(fileno=int(sys.argv[1]))])
