# Debian, because the prebuilt file-locking module needs glibc.
FROM node:20-bookworm-slim AS base
WORKDIR /app

FROM base AS build
COPY . .
RUN npm ci --ignore-scripts && npm run build

# The server's dependencies alone, at the lock file's versions.
FROM base AS modules
COPY . .
RUN npm ci --ignore-scripts --omit=dev --workspaces=false

FROM base
ENV NODE_ENV=production VENUE_DOOR_DATA=/data
COPY package.json LICENSE NOTICE.md ./
COPY scripts/venue-door.mjs scripts/
COPY --from=modules /app/node_modules node_modules
COPY --from=build /app/dist dist
# A new volume takes its owner from the folder that it covers.
RUN ln -s /app/scripts/venue-door.mjs /usr/local/bin/venue-door && install -d -o node -g node -m 700 /data /backups
USER node
VOLUME /data
EXPOSE 8080 8081
ENTRYPOINT ["venue-door"]
CMD ["serve", "--host", "0.0.0.0"]
