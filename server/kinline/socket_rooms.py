"""The rooms of this process's sockets. Each socket is in one room."""

from socketio import Manager


class RoomManager(Manager):  # type: ignore[misc]
    """Keeps the rooms outside the library, which searches all of its own at each disconnection.

    When thousands of phones lose their sockets together, that search blocks the process for
    seconds, and with it any emergency dial.
    """

    def __init__(self) -> None:
        super().__init__()
        self._room_by_sid: dict[str, str] = {}
        # Maps each room's Socket.IO ids to their Engine.IO ids.
        self._participants_by_room: dict[str, dict[str, str]] = {}

    def enter_room(self, sid: str, namespace: str, room: str, eio_sid: str | None = None) -> None:
        # The library has given the socket a room of its own.
        self.leave_room(sid, namespace, room=sid)
        self._room_by_sid[sid] = room
        participants = self._participants_by_room.setdefault(room, {})
        participants[sid] = self.eio_sid_from_sid(sid, namespace)

    def get_participants(self, namespace: str, room: str | list[str]) -> list[tuple[str, str]]:
        rooms = [room] if isinstance(room, str) else room
        return [
            ids for name in rooms for ids in self._participants_by_room.get(name, {}).copy().items()
        ]

    def disconnect(self, sid: str, namespace: str, **options: object) -> None:
        if room := self._room_by_sid.pop(sid, None):
            del self._participants_by_room[room][sid]
            if not self._participants_by_room[room]:
                del self._participants_by_room[room]
        super().disconnect(sid, namespace, **options)

    def close_room(self, room: str, namespace: str) -> None:
        """Disconnect the room's sockets."""
        for sid, _ in self.get_participants(namespace, room):
            self.server.disconnect(sid, namespace=namespace, ignore_queue=True)
