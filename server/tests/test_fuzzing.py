import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.operations import OPENAPI_DOCUMENT, OPERATIONS

EXAMPLE_COUNT = 12

schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_generated_requests_get_a_documented_response_and_no_5xx(app, member, method, path):
    schema.app = app
    operation = schema[path][method]
    strategies = [operation.as_strategy(mode) for mode in schemathesis.GenerationMode]

    @hypothesis.seed(1)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(hypothesis.strategies.one_of(strategies))
    def check_case(case):
        case.call_and_validate(
            headers=member.headers, checks=[not_a_server_error, response_schema_conformance]
        )

    check_case()
