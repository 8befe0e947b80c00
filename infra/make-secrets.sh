#!/bin/sh
# Makes the secrets that are missing from the folder given. Each service runs as a different user, so the files are
# readable by all who can reach them: the folder is a Docker volume, which on the host only root can.
set -eu
cd "$1"

for name in postgres-password redis-password jwt-secret turn-secret metrics-token push-gateway-secret; do
  if [ ! -s "$name" ]; then
    od -An -N32 -tx1 /dev/urandom | tr -d ' \n' >"$name.new"
    mv "$name.new" "$name"
  fi
done

echo "postgres://intercom:$(cat postgres-password)@postgres/intercom" >database-url
echo "redis://:$(cat redis-password)@redis" >redis-url
printf 'requirepass %s\nsave ""\n' "$(cat redis-password)" >redis.conf
