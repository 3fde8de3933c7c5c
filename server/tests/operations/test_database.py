import subprocess
from decimal import Decimal

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from dev.databases import create_temporary_database
from dev.settings import create_development_settings
from plusvalo.app import create_app
from plusvalo.context import create_context
from plusvalo.schema import load_metadata
from tests.support.sample_account import YEAR, SampleAccount


def run_database_tool(tool_name, database_url, *arguments):
    url = make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)
    subprocess.run([tool_name, "--dbname", url, *arguments], check=True)


def test_migrations_build_the_schema_that_the_models_describe(context):
    with context.engine.connect() as connection:
        migrated = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(migrated, load_metadata()) == []


def test_dump_restores_to_the_same_tax_report(pro_user, context, database_url, tmp_path):
    SampleAccount(pro_user).add_assets(1)
    paths = [f"/tax-reports/{YEAR}", f"/tax-reports/{YEAR}/sales"]
    expected_responses = [pro_user.get_json(path) for path in paths]
    dump_path = tmp_path / "plusvalo.dump"

    run_database_tool("pg_dump", database_url, "--format=custom", "--file", dump_path)
    with create_temporary_database() as restored_url:
        run_database_tool("pg_restore", restored_url, "--no-owner", "--exit-on-error", dump_path)
        settings = create_development_settings(restored_url)
        app = create_app(create_context(settings, context.providers, context.clock))
        with TestClient(app) as restored_client:
            pro_user.client = restored_client
            restored_responses = [pro_user.get_json(path) for path in paths]

    assert restored_responses == expected_responses
    # A gain of 50, a loss of 20 of which half is deferred, and a dividend of 20.
    assert Decimal(restored_responses[0]["savingsBaseEur"]) == 60
