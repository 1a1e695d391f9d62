/** The options of ssh and mosh that consume the next word. */
const OPTION_WITH_VALUE = /^-[46AaCfGgKkMNnqsTtVvXxYy]*([BbcDEeFIiJLlmOoPpQRSWw])(.*)$/;
const URL_SCHEME = /^(?:ssh|mosh):\/\//i;
const WORD = /(?:"[^"]*"|'[^']*'|[^\s"'])+/g;
const MAX_TEXT_LENGTH = 2_000;

interface SshDestination {
  hostname: string;
  username?: string;
  /** Not range-checked: the form reports an invalid port beside its field. */
  port?: string;
}

function parseAddress(word: string): SshDestination {
  const address = URL_SCHEME.test(word) ? word.replace(URL_SCHEME, '').replace(/\/.*$/, '') : word;
  const separatorIndex = address.lastIndexOf('@');
  const username =
    separatorIndex > 0 ? address.slice(0, separatorIndex).replaceAll('%40', '@') : undefined;
  const hostAndPort = address.slice(separatorIndex + 1);
  const match = /^\[(.+)\](?::(\d+))?$/.exec(hostAndPort) ?? /^([^:]+):(\d+)$/.exec(hostAndPort);
  return { hostname: match?.[1] ?? hostAndPort, username, port: match?.[2] };
}

function parseCommandArguments(program: string, words: string[]): SshDestination | undefined {
  const optionValues = new Map<string, string | undefined>();
  let destination: SshDestination | undefined;

  for (let word = words.shift(); word !== undefined; word = words.shift()) {
    const [, optionName, attachedValue] = OPTION_WITH_VALUE.exec(word) ?? [];
    if (optionName) {
      const value = attachedValue || words.shift();
      const [, keyword, keywordValue] = /^(\w+)[=\s]+(.*)$/.exec(value ?? '') ?? [];
      if (optionName === 'o' && keyword) {
        optionValues.set(keyword.toLowerCase(), keywordValue);
      } else {
        optionValues.set(optionName, value);
      }
    } else if (!word.startsWith('-')) {
      if (destination) {
        break;
      }
      destination = parseAddress(word);
    }
  }

  // mosh's -p is its UDP port, not the SSH port.
  const port = program === 'ssh' ? (optionValues.get('p') ?? optionValues.get('port')) : undefined;
  return (
    destination && {
      hostname: destination.hostname,
      username: optionValues.get('l') ?? optionValues.get('user') ?? destination.username,
      port: port ?? destination.port,
    }
  );
}

/** Parses `ssh -p 2222 dev@box`, `dev@box:2222`, an ssh:// URL, `[::1]` or a bare hostname. */
export function parseSshDestination(text: string): SshDestination | undefined {
  if (text.length > MAX_TEXT_LENGTH) {
    return undefined;
  }
  const commandText = text.trim().replace(/^[$%]\s+/, '');
  const [firstWord, ...otherWords] = (commandText.match(WORD) ?? []).map((word) =>
    word.replaceAll(/["']/g, ''),
  );
  if (!firstWord) {
    return undefined;
  }
  if (otherWords.length === 0) {
    return parseAddress(firstWord);
  }
  const program = firstWord.toLowerCase();
  return ['ssh', 'mosh'].includes(program) ? parseCommandArguments(program, otherWords) : undefined;
}
