# Not run: this file has never been built by a Docker engine. The package it installs is tested.

FROM node:20-bookworm-slim AS package
WORKDIR /source
COPY package.json package-lock.json ./
COPY console/package.json console/
COPY contract/package.json contract/
COPY server/package.json server/
RUN npm ci --ignore-scripts --no-audit --no-fund
COPY . .
RUN npm run package:server -- /package \
  && npm install -g --offline --ignore-scripts --prefix /opt/shared-compliance /package/*.tgz

FROM node:20-bookworm-slim
COPY --from=package /opt/shared-compliance /opt/shared-compliance
ENV PATH=/opt/shared-compliance/bin:$PATH NODE_ENV=production HOST=0.0.0.0 PORT=8080 DATA_DIR=/data
RUN install -d -o node -g node -m 700 /data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 8080
HEALTHCHECK --interval=15s --timeout=5s --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/healthz`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["shared-compliance"]
CMD ["start"]
