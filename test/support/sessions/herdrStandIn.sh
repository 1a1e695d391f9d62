#!/bin/sh
# Prints the documented formats of herdr 0.9.5, for which no package exists.
# A session is a directory, and is running while it holds a file named "running".
sessions=$HOME/herdr-sessions
mkdir -p "$sessions/default"
name=default
if [ "$1" = --session ]; then
  name=$2
  shift 2
fi

print_sessions() {
  separator=
  printf '{"sessions":['
  for directory in "$sessions"/*; do
    [ -e "$directory/running" ] && running=true || running=false
    [ "${directory##*/}" = default ] && default=true || default=false
    printf '%s{"name":"%s","default":%s,"running":%s,"socket_path":"%s","session_dir":"%s"}' \
      "$separator" "${directory##*/}" $default $running "$directory/herdr.sock" "$directory"
    separator=,
  done
  echo ']}'
}

start_session() {
  mkdir -p "$sessions/$1" && touch "$sessions/$1/running"
}

case "$1 $2" in
  '--version ') echo 'herdr 0.9.5' ;;
  'server ') start_session "$name" ;;
  'session list') print_sessions ;;
  'session attach') start_session "$3" && echo "attached to $3" ;;
  'session stop') rm "$sessions/$3/running" ;;
  'session delete') [ "$3" != default ] && rmdir "$sessions/$3" ;;
  'workspace list') echo '{"result":{"workspaces":[{"label":"billing api"},{"label":"docs"}]}}' ;;
  'pane list') cat <<JSON ;;
{"result":{"panes":[
  {"pane_id":"w1:p1","focused":false,"cwd":"/tmp","label":null,"terminal_title":"build"},
  {"pane_id":"w2:p1","focused":true,"cwd":"$HOME","foreground_cwd":"$HOME/docs","agent":"codex"}
]}}
JSON
  *) exit 2 ;;
esac
