FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm run setup

FROM node:22-bookworm-slim AS libraries
WORKDIR /app
COPY package.json pnpm-lock.yaml pnpm-workspace.yaml ./
RUN npx --yes "$(node -p 'require("./package.json").packageManager')" install --prod --frozen-lockfile --ignore-scripts

FROM node:22-bookworm-slim
WORKDIR /app
COPY --from=libraries /app ./
COPY --from=build /source/dist dist
COPY drizzle drizzle
RUN ln -s /app/dist/cli.js /usr/local/bin/residential-intercom && install -d -o node -g node -m 700 /data
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8080 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 8080
HEALTHCHECK --interval=10s --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["residential-intercom"]
CMD ["serve"]
