"""Distributes the events of all processes to the sockets of this one."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from itertools import chain
from uuid import UUID

import psycopg

from plusvalo.context import AppContext
from plusvalo.core.events import EVENT_CHANNEL, Event, EventTopic

logger = logging.getLogger(__name__)

# Sent whenever delivery starts or resumes. Events before it may have been missed.
READY_TOPIC = "ready"
LISTENER_APPLICATION_NAME = "plusvalo-events"
# Each app answers a broadcast with several requests, which would time out if all came at once.
BROADCAST_INTERVAL_SECONDS = 0.2

_MIN_RECONNECT_DELAY_SECONDS = 0.1
_MAX_RECONNECT_DELAY_SECONDS = 10.0


class Subscription:
    """One socket's undelivered topics. They are a set, so a slow client cannot grow a queue."""

    def __init__(self) -> None:
        self._topics: set[str] = set()
        self._has_topics = asyncio.Event()

    def add_topic(self, topic: str) -> None:
        self._topics.add(topic)
        self._has_topics.set()

    async def receive_topics(self) -> set[str]:
        await self._has_topics.wait()
        self._has_topics.clear()
        topics, self._topics = self._topics, set()
        return topics


class EventHub:
    """Holds the process's one LISTEN connection."""

    def __init__(self, context: AppContext) -> None:
        self._database_url = context.engine.url.set(drivername="postgresql")
        self._ledger_cache = context.ledger_cache
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)
        self._is_listening = False

    @contextmanager
    def open_subscription(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        if self._is_listening:
            subscription.add_topic(READY_TOPIC)
        self._subscriptions[user_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[user_id].remove(subscription)
            if not self._subscriptions[user_id]:
                del self._subscriptions[user_id]

    async def run_listener(self) -> None:
        """Receive events until cancelled, reconnecting after any failure."""
        delay_seconds = _MIN_RECONNECT_DELAY_SECONDS
        while True:
            try:
                await self._receive_events()
            except Exception as error:
                logger.warning("The event listener reconnects after %s", type(error).__name__)
            if self._is_listening:
                delay_seconds = _MIN_RECONNECT_DELAY_SECONDS
            self._is_listening = False
            await asyncio.sleep(delay_seconds)
            delay_seconds = min(delay_seconds * 2, _MAX_RECONNECT_DELAY_SECONDS)

    async def _receive_events(self) -> None:
        # The connection sends nothing while it waits, so only keepalives detect a lost peer.
        async with await psycopg.AsyncConnection.connect(
            self._database_url.render_as_string(hide_password=False),
            autocommit=True,
            application_name=LISTENER_APPLICATION_NAME,
            connect_timeout=5,
            keepalives_idle=15,
            keepalives_interval=5,
            keepalives_count=3,
        ) as connection:
            await connection.execute(f"LISTEN {EVENT_CHANNEL}")
            self._is_listening = True
            self._broadcast_topic(READY_TOPIC)
            async for notification in connection.notifies():
                event = Event.model_validate_json(notification.payload)
                self._evict_ledger(event)
                self._dispatch_event(event)

    def _evict_ledger(self, event: Event) -> None:
        """Once all of a user's sessions end, as at deletion, no process keeps their ledger."""
        if event.topic == EventTopic.SESSION_ENDED and event.user_id and not event.resource_id:
            self._ledger_cache.remove_snapshot(event.user_id)

    def _dispatch_event(self, event: Event) -> None:
        if event.user_id is None:
            self._broadcast_topic(event.topic)
        else:
            for subscription in self._subscriptions.get(event.user_id, ()):
                subscription.add_topic(event.topic)

    def _broadcast_topic(self, topic: str) -> None:
        loop = asyncio.get_running_loop()
        for index, subscription in enumerate(chain.from_iterable(self._subscriptions.values())):
            loop.call_later(index * BROADCAST_INTERVAL_SECONDS, subscription.add_topic, topic)
