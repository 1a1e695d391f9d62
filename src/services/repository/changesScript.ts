import { COMMAND_NOT_FOUND_STATUS } from '../../protocols/exitStatus';

/** Each untracked file costs two processes. Those past either limit are listed without contents. */
export const MAX_UNTRACKED_FILE_COUNT = 200;
export const MAX_UNTRACKED_BYTES = 4_000_000;

/**
 * Sets `"$@"` to a git command that runs no program named by the repository's configuration. An
 * empty GIT_ALLOW_PROTOCOL stops a partial clone's lazy fetch. `-c` cannot carry a key with `=` in
 * it; `--config-env` can, and a git too old for that option fails.
 */
const CONFIGURE_GIT_SCRIPT = `export LC_ALL=C GIT_OPTIONAL_LOCKS=0 GIT_ALLOW_PROTOCOL= EMPTY_VALUE=
set -- git --no-pager -c core.fsmonitor= -c core.hooksPath=/dev/null \\
  -c core.quotePath=false -c diff.suppressBlankEmpty=false
while IFS= read -r key; do
  case $key in
    *=*) set -- "$@" "--config-env=$key=EMPTY_VALUE" ;;
    ?*) set -- "$@" -c "$key=" ;;
  esac
done <<EOF
$("$@" config --name-only --get-regexp '^filter[.]')
EOF`;

/** `tr` turns a newline in a name into a slash, so that file fails the test for a regular file. */
const UNTRACKED_DIFF_SCRIPT = `total=0
"$@" ls-files --others --exclude-standard -z | tr '\\n\\0' '/\\n' |
  head -n ${MAX_UNTRACKED_FILE_COUNT} | while IFS= read -r file; do
  [ -f "./$file" ] && [ "$file" != - ] && size=$(wc -c <"./$file") || continue
  [ $((total + $size)) -le ${MAX_UNTRACKED_BYTES} ] || continue
  total=$((total + $size))
  "$@" diff --no-index $options -- /dev/null "$file"
done`;

/**
 * Prints these sections for the directory `$1`, separated by `$2`: the work tree's root, the branch,
 * the commit, the staged, unstaged and untracked diffs, and the untracked paths.
 *
 * It uses plumbing, because `git diff` refreshes the index even with optional locks off. To see
 * whether a submodule is dirty, git would run that submodule's filters.
 */
export const CHANGES_SCRIPT = `command -v git >/dev/null || exit ${COMMAND_NOT_FOUND_STATUS}
case $1 in '~'*) cd "$HOME\${1#?}" ;; *) cd "$1" ;; esac || exit
separator=$2
options='--patch --find-renames --no-ext-diff --no-textconv --no-color --ignore-submodules=dirty
  --diff-filter=u --src-prefix=a/ --dst-prefix=b/'
${CONFIGURE_GIT_SCRIPT}
root=$("$@" rev-parse --show-toplevel) && cd "$root" || exit
commit=$("$@" rev-parse --quiet --verify HEAD)
printf "%s$separator" "$root" "$("$@" symbolic-ref --quiet --short HEAD)" "$commit"
"$@" diff-index --cached --ita-invisible-in-index $options \\
  "\${commit:-$("$@" hash-object -t tree /dev/null)}" -- || exit
printf %s "$separator"
"$@" diff-files --ours $options || exit
printf %s "$separator"
${UNTRACKED_DIFF_SCRIPT}
printf %s "$separator"
"$@" ls-files --others --exclude-standard -z`;
