"""A real SMTP server that a test can start late, stall or make refuse."""

import asyncio
import re
import socket

from aiosmtpd.controller import Controller

from dev.mail_sink import HOST, MailSink


class SmtpServer(MailSink):
    def __init__(self):
        super().__init__()
        with socket.create_server((HOST, 0)) as listener:
            self.port = listener.getsockname()[1]
        self.environment = {
            "MAIL_SERVER": HOST,
            "MAIL_PORT": str(self.port),
            "MAIL_SECURITY": "none",
        }
        self.controller = None
        self.recipient_reply = "250 OK"
        self.is_stalled = False
        self.recipient_count = 0

    def start(self, **options):
        self.controller = Controller(self, HOST, self.port, ready_timeout=30, **options)
        self.controller.start()

    def stop(self):
        if self.controller:
            self.controller.stop()
        self.controller = None

    def read_code(self):
        return re.search(r"\d{4} \d{4}", self.messages[-1]["text"]).group()

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        self.recipient_count += 1
        while self.is_stalled:
            await asyncio.sleep(0.05)
        envelope.rcpt_tos.append(address)
        return self.recipient_reply
