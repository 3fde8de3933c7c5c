import logging


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    # Libraries stay at WARNING: at INFO, httpx2 logs URLs, which can hold keys and tokens.
    logging.getLogger("plusvalo").setLevel(logging.INFO)
    # The access log would record query strings, which hold what users search for.
    logging.getLogger("uvicorn.access").disabled = True
