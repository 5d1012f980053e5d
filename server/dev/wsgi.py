from dev.app import create_dev_app
from kinline.api_loops import start_api_loops

app = create_dev_app()
start_api_loops(app)
