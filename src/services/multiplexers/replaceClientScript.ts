/**
 * For multiplexers with no command that detaches one client. Kills the process that the previous
 * attach with clientId `$2` recorded, if its start time still matches, and records this shell,
 * which must then `exec` the client. SIGHUP would end a zellij session with `on_force_close "quit"`.
 */
export const REPLACE_CLIENT_SCRIPT = `mkdir -p ~/.cache/holdfast; file=~/.cache/holdfast/client-$2
describe_process() { echo $1 $(cut -d' ' -f22 /proc/$1/stat || ps -o lstart= -p $1); }
{ read -r pid start <"$file" && [ "$(describe_process $pid)" = "$pid $start" ] && kill -KILL $pid
describe_process $$ >"$file"; } 2>/dev/null`;
