# Not run: its syntax is checked, but no Docker engine has started it. See docs/install.md.
name: shared-compliance

services:
  server:
    build: .
    restart: unless-stopped
    init: true
    # The server takes up to 20 seconds to finish what it has accepted.
    stop_grace_period: 30s
    # Every other setting in .env reaches the server too.
    env_file: .env
    environment:
      HOST: 0.0.0.0
      PORT: 8080
      DATA_DIR: /data
      PUBLIC_URL: ${PUBLIC_URL:?set the https address that guests will use}
      SMTP_URL: ${SMTP_URL:?set the mail server that sends sign-in links}
      DATABASE_URL: postgres://compliance:${POSTGRES_PASSWORD:?set one with openssl rand -hex 24}@database/compliance
    # Plain HTTP, for a TLS proxy on the same machine.
    ports:
      - 127.0.0.1:8080:8080
    volumes:
      - data:/data
    cap_drop: [ALL]
    security_opt: [no-new-privileges:true]
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_USER: compliance
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set one with openssl rand -hex 24}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the temporary server that sets up a new volume already answers on its socket.
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, compliance]
      interval: 5s
      retries: 24

volumes:
  data:
  database:
