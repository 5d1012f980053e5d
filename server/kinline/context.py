"""Access to the dependencies that `create_app` received."""

from dataclasses import dataclass

from flask import Flask, current_app

from kinline.config import Config
from kinline.gateways import Gateways


@dataclass(frozen=True)
class _Dependencies:
    config: Config
    gateways: Gateways


def store_dependencies(app: Flask, config: Config, gateways: Gateways) -> None:
    app.extensions["kinline"] = _Dependencies(config, gateways)


def get_config() -> Config:
    return _get_dependencies().config


def get_gateways() -> Gateways:
    return _get_dependencies().gateways


def _get_dependencies() -> _Dependencies:
    dependencies: _Dependencies = current_app.extensions["kinline"]
    return dependencies
