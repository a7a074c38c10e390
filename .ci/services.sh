# Sourced by .ci/run: installs and starts what the machine lacks.

PRIVATE_POSTGRES_PORT=15432
PRIVATE_REDIS_PORT=16379
postgres_directory=""
redis_pid=""

run_as_root() {
  if [ "$(id -u)" = 0 ]; then "$@"; else sudo "$@"; fi
}

# PostgreSQL refuses to run as root.
run_postgres_tool() {
  local tool
  tool=$(printf '%s\n' /usr/lib/postgresql/*/bin/"$1" | sort --version-sort | tail -n 1)
  shift
  if [ "$(id -u)" = 0 ]; then (cd / && runuser -u postgres -- "$tool" "$@"); else "$tool" "$@"; fi
}

install_missing_packages() {
  local packages=()
  compgen -G '/usr/lib/postgresql/*/bin/initdb' >/dev/null || packages+=(postgresql)
  command -v redis-server >/dev/null || packages+=(redis-server)
  command -v "${CHROMIUM_PATH:-chromium}" >/dev/null || packages+=(chromium)
  # Debian's own Poetry is version 1.
  has_poetry_2 || command -v pipx >/dev/null || packages+=(pipx)

  if [ "${#packages[@]}" -gt 0 ]; then
    run_as_root apt-get update -qq
    run_as_root env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "${packages[@]}"
  fi
  if ! has_poetry_2; then
    pipx install --force 'poetry>=2,<3'
    export PATH="$HOME/.local/bin:$PATH"
    hash -r
  fi
}

has_poetry_2() {
  [[ "$(poetry --version 2>/dev/null)" == *"version 2."* ]]
}

# Starts a private server for each database whose address is unset and whose default is unreachable.
start_missing_databases() {
  if [ -z "${DATABASE_URL:-}" ] &&
    ! psql --no-password postgres://postgres:postgres@127.0.0.1:5432/postgres -c '' 2>/dev/null; then
    postgres_directory=$(mktemp -d)
    if [ "$(id -u)" = 0 ]; then chown postgres "$postgres_directory"; fi
    run_postgres_tool initdb --pgdata "$postgres_directory" --username postgres --auth trust \
      --encoding UTF8 --locale C.UTF-8 >/dev/null
    run_postgres_tool pg_ctl start --pgdata "$postgres_directory" --log "$postgres_directory/log" \
      --options "-p $PRIVATE_POSTGRES_PORT -k $postgres_directory"
    export DATABASE_URL="postgres://postgres@127.0.0.1:$PRIVATE_POSTGRES_PORT/altiro"
  fi

  if [ -z "${REDIS_URL:-}" ] && ! redis-cli -e ping >/dev/null 2>&1; then
    redis-server --bind 127.0.0.1 --port "$PRIVATE_REDIS_PORT" --save '' >/dev/null &
    redis_pid=$!
    export REDIS_URL="redis://127.0.0.1:$PRIVATE_REDIS_PORT/0"
  fi
}

stop_databases() {
  if [ -n "$redis_pid" ]; then kill "$redis_pid"; fi
  if [ -n "$postgres_directory" ]; then
    run_postgres_tool pg_ctl stop --pgdata "$postgres_directory" --mode immediate
    rm -rf "$postgres_directory"
  fi
}
