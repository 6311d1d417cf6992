"""The API's operations, read from its OpenAPI document so that tests cover new routes."""

from homestretch.app import create_api

OPENAPI_DOCUMENT = create_api().openapi()
OPERATIONS = [
    (method.upper(), path)
    for path, path_item in OPENAPI_DOCUMENT["paths"].items()
    for method in path_item
]
