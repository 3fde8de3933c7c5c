from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from plusvalo.features.ledger.reader import iterate_ledgers, load_ledger
from plusvalo.features.ledger.writer import lock_ledger
from plusvalo.features.tax.service import load_tax_calculation
from tests.support.api_user import build_trade_body


def load_quantities(context, user):
    with context.session_factory() as session:
        transactions = load_ledger(session, context, user.id).ledger.transactions
    return [transaction.details.quantity for transaction in transactions]


def test_cache_follows_a_deletion_and_an_insertion_by_another_process(
    user, second_context, portfolio_id, asset_id, sale_id
):
    load_quantities(second_context, user)

    user.delete(f"/transactions/{sale_id}")
    user.create_transaction(portfolio_id, build_trade_body("buy", asset_id, "2025-01-02", "3", "9"))

    assert load_quantities(second_context, user) == [3, 10]


def test_cache_follows_an_edit_by_another_process(user, second_context, asset_id, purchase_id):
    load_quantities(second_context, user)

    body = build_trade_body("buy", asset_id, "2025-03-01", "7", "100")
    user.put(f"/transactions/{purchase_id}", json=body)

    assert load_quantities(second_context, user) == [7]


def test_cache_sorts_a_day_again_after_a_deletion(user, context, portfolio_id, asset_id):
    def create_purchase(quantity, **fields):
        body = build_trade_body("buy", asset_id, "2025-01-02", quantity, "9", **fields)
        return user.create_transaction(portfolio_id, body)

    afternoon_id = create_purchase("1", executionTime="15:00")
    create_purchase("2")
    create_purchase("3", executionTime="10:00")
    assert load_quantities(context, user) == [3, 1, 2]

    user.delete(f"/transactions/{afternoon_id}")

    assert load_quantities(context, user) == [2, 3]


def test_rolled_back_write_never_reaches_the_cache(user, context, second_context, purchase_id):
    with context.session_factory() as session:
        lock_ledger(session, context, user.id).write_transactions(deleted_ids=[UUID(purchase_id)])
        load_ledger(session, context, user.id)
        session.rollback()

    # This write takes the revision that the rolled-back write had.
    with second_context.session_factory.begin() as session:
        lock_ledger(session, second_context, user.id)

    assert load_quantities(context, user) == [10]


def test_concurrent_loads_share_one_snapshot(user, second_context, sale_id):
    def load_snapshot(_index):
        with second_context.session_factory() as session:
            return load_ledger(session, second_context, user.id)

    with ThreadPoolExecutor(5) as executor:
        snapshots = list(executor.map(load_snapshot, range(5)))

    assert all(snapshot is snapshots[0] for snapshot in snapshots)


def test_write_keeps_the_tax_replay_of_other_assets(user, context, portfolio_id, sale_id):
    def load_sales():
        with context.session_factory() as session:
            snapshot = load_ledger(session, context, user.id)
            return load_tax_calculation(session, context, snapshot).replay.sales

    (sale,) = load_sales()
    other_id = user.create_asset(name="Other SA")
    user.create_transaction(portfolio_id, build_trade_body("buy", other_id, "2025-01-02", "3", "9"))

    assert load_sales()[0] is sale


def test_ledgers_read_in_a_batch_equal_those_loaded_singly(
    user, other_user, pro_user, context, sale_id
):
    body = build_trade_body("buy", other_user.create_asset(), "2025-01-02", "3", "9")
    other_user.create_transaction(other_user.create_portfolio(), body)
    user_ids = [user.id, other_user.id, pro_user.id]

    with context.session_factory() as session:
        expected = {user_id: load_ledger(session, context, user_id).ledger for user_id in user_ids}

        assert dict(iterate_ledgers(session, user_ids)) == expected
