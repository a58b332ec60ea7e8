# One venue on PostgreSQL, with HTTPS from the built-in authority. See docs/operations.md.
name: venue-door

services:
  door:
    build: .
    command:
      - serve
      - --lan=${DOOR_ADDRESS:?Set DOOR_ADDRESS in .env to the address at which phones reach this computer}
      - --backups=/backups
    environment:
      DATABASE_URL: postgres://door:${DATABASE_PASSWORD:?Set DATABASE_PASSWORD in .env to letters and digits}@database/door
    ports:
      - 8080:8080
      - 8081:8081
    volumes:
      - data:/data
      - ${BACKUPS:-backups}:/backups
    depends_on:
      database:
        condition: service_healthy
    healthcheck:
      # The certificate names the venue's address, not loopback.
      test:
        - CMD
        - node
        - -e
        - "https.get('https://127.0.0.1:8080/health', { rejectUnauthorized: false }, (reply) => process.exit(reply.statusCode === 200 ? 0 : 1))"
      start_period: 1m
    cap_drop: [ALL]
    security_opt: [no-new-privileges:true]
    # The server gives requests under way 20 seconds.
    stop_grace_period: 30s
    restart: unless-stopped
    logging:
      driver: local

  database:
    image: postgres:15-bookworm
    environment:
      POSTGRES_USER: door
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD:?Set DATABASE_PASSWORD in .env to letters and digits}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, since the image's first start runs a passing server on the socket alone.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=door]
      interval: 5s
      start_period: 1m
    restart: unless-stopped
    logging:
      driver: local

volumes:
  data:
  backups:
  database:
