#!/bin/sh
# Runs coturn with turnserver.conf, for DOMAIN and the secret in TURN_SECRET_FILE. Arguments are passed on.
set -eu

# In a file, since any user of the machine can read a command line.
settings=$(mktemp)
cat "$(dirname "$0")/turnserver.conf" >"$settings"
printf 'realm=%s\nstatic-auth-secret=%s\n' "$DOMAIN" "$(cat "$TURN_SECRET_FILE")" >>"$settings"

public=$(getent ahostsv4 "$DOMAIN" | head -n 1 | cut -d ' ' -f 1)
if [ -z "$public" ]; then
  echo "$DOMAIN has no IPv4 address yet. Point it at this machine" >&2
  exit 1
fi

# On most clouds the domain's address belongs to a NAT in front of the machine, and coturn must be told of it.
own=$(hostname -I)
case " $own 127.0.0.1 " in
*" $public "*) ;;
*)
  private=${own%% *}
  printf 'relay-ip=%s\nexternal-ip=%s/%s\nallowed-peer-ip=%s\n' "$private" "$public" "$private" "$private" >>"$settings"
  ;;
esac

exec turnserver -c "$settings" "$@"
