ALTER TABLE "socket_io_attachments" SET UNLOGGED;
