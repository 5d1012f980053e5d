from apiflask import APIFlask
from flask_cors import CORS

from dev.config import get_data_directory, load_dev_config
from dev.gateways import Outbox, create_fake_gateways
from dev.routes import create_dev_blueprint
from kinline.app import create_app


def create_dev_app() -> APIFlask:
    config = load_dev_config()
    outbox = Outbox(get_data_directory(config.database_url) / "outbox.jsonl")
    app = create_app(config, create_fake_gateways(outbox))
    app.register_blueprint(create_dev_blueprint(outbox))
    CORS(
        app,
        origins=config.socket_allowed_origins or [],
        expose_headers=["Content-Range", "ETag", "Retry-After"],
        max_age=600,
    )
    return app
