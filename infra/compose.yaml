# echo DOMAIN=door.example.com > .env && docker compose up -d
name: residential-intercom

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-after-secrets: &after-secrets
  secrets:
    condition: service_completed_successfully

services:
  # Makes every password at the first start, and keeps them from then on.
  secrets:
    image: busybox:1.37
    command: [sh, /make-secrets.sh, /secrets]
    volumes:
      - ./make-secrets.sh:/make-secrets.sh:ro
      - secrets:/secrets

  server:
    <<: *service
    build: ..
    # Any other setting, such as SMTP_URL, goes into .env beside DOMAIN.
    env_file:
      - path: .env
        required: false
    environment:
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN to this machine's name, such as door.example.com}
      TRUST_PROXY: 1
      TURN_URLS: turn:${DOMAIN}:3478?transport=udp,turn:${DOMAIN}:3478?transport=tcp
      DATABASE_URL_FILE: /secrets/database-url
      REDIS_URL_FILE: /secrets/redis-url
      JWT_SECRET_FILE: /secrets/jwt-secret
      TURN_SECRET_FILE: /secrets/turn-secret
      METRICS_TOKEN_FILE: /secrets/metrics-token
      PUSH_GATEWAY_SECRET_FILE: /secrets/push-gateway-secret
    volumes:
      - secrets:/secrets:ro
    networks: [front, back]
    ulimits:
      nofile: 65536
    stop_grace_period: 20s
    depends_on:
      postgres:
        condition: service_healthy
      redis:
        condition: service_started

  postgres:
    <<: *service
    image: postgres:17
    environment:
      POSTGRES_USER: intercom
      POSTGRES_PASSWORD_FILE: /secrets/postgres-password
    volumes:
      - secrets:/secrets:ro
      - postgres:/var/lib/postgresql/data
    networks: [back]
    shm_size: 256m
    healthcheck:
      # Over TCP, since the image's first-start server listens on its socket alone.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=intercom]
      interval: 3s
      retries: 40
    depends_on: *after-secrets

  redis:
    <<: *service
    image: redis:7-alpine
    command: [redis-server, /secrets/redis.conf]
    volumes:
      - secrets:/secrets:ro
    networks: [back]
    depends_on: *after-secrets

  coturn:
    <<: *service
    image: coturn/coturn:4.6
    # It relays on thousands of UDP ports, which is more than Docker can publish.
    network_mode: host
    entrypoint: [sh, /etc/intercom/start-coturn.sh]
    environment:
      DOMAIN: ${DOMAIN}
      TURN_SECRET_FILE: /secrets/turn-secret
    volumes:
      - ./start-coturn.sh:/etc/intercom/start-coturn.sh:ro
      - ./turnserver.conf:/etc/intercom/turnserver.conf:ro
      - secrets:/secrets:ro
    depends_on: *after-secrets

  caddy:
    <<: *service
    image: caddy:2
    environment:
      DOMAIN: ${DOMAIN}
    ports: ["80:80", "443:443", "443:443/udp"]
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy:/data
    networks: [front]
    ulimits:
      nofile: 65536

  # docker compose --profile metrics up -d
  prometheus:
    <<: *service
    profiles: [metrics]
    image: prom/prometheus:v3.5.0
    ports: ["127.0.0.1:9090:9090"]
    volumes:
      - ./prometheus.yml:/etc/prometheus/prometheus.yml:ro
      - secrets:/secrets:ro
      - prometheus:/prometheus
    networks: [front]
    depends_on: *after-secrets

networks:
  front:
  back:
    internal: true

volumes:
  secrets:
  postgres:
  caddy:
  prometheus:
