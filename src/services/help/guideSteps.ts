import type { GuideId, GuideStep } from '../../types/help.types';

const DEBIAN = 'Debian, Ubuntu';

function getInstallCommands(packageName: string): GuideStep['commands'] {
  return [
    { platform: 'macOS', text: `brew install ${packageName}` },
    { platform: DEBIAN, text: `sudo apt install ${packageName}` },
  ];
}

export const GUIDE_STEPS: Record<GuideId, readonly GuideStep[]> = {
  macHost: [
    { id: 'macRemoteLogin' },
    { id: 'findAddress', commands: [{ text: 'echo "$USER@$(scutil --get LocalHostName).local"' }] },
    { id: 'addHost', commands: [{ text: 'ssh-keygen -lf /etc/ssh/ssh_host_ed25519_key.pub' }] },
    { id: 'macStayAwake', commands: [{ text: 'caffeinate -s' }] },
  ],
  linuxHost: [
    {
      id: 'startSshServer',
      commands: [
        { platform: DEBIAN, text: 'sudo apt install openssh-server' },
        { platform: 'Fedora, Arch', text: 'sudo systemctl enable --now sshd' },
      ],
    },
    { id: 'findAddress', commands: [{ text: 'whoami; ip -brief -4 address' }] },
    { id: 'addHost', commands: [{ text: 'ssh-keygen -lf /etc/ssh/ssh_host_ed25519_key.pub' }] },
  ],
  wslHost: [
    {
      id: 'wslNetwork',
      commands: [
        { platform: '.wslconfig', text: '[wsl2]\nnetworkingMode=mirrored' },
        { platform: 'PowerShell', text: 'wsl --shutdown' },
      ],
    },
    {
      id: 'startSshServer',
      commands: [
        {
          platform: 'WSL',
          text: 'sudo apt update',
        },
        { text: 'sudo apt install openssh-server' },
        { text: 'sudo service ssh start' },
      ],
    },
    {
      id: 'wslFirewall',
      commands: [
        {
          platform: 'PowerShell',
          text: "New-NetFirewallHyperVRule -Name SSH -DisplayName SSH -Direction Inbound -VMCreatorId '{40E0AC32-46A5-438A-A0B2-2B479E8F2E90}' -Protocol TCP -LocalPorts 22",
        },
      ],
    },
    { id: 'wslAddHost', commands: [{ platform: 'PowerShell', text: 'ipconfig' }] },
  ],
  keys: [
    { id: 'createKey' },
    { id: 'installKey' },
    {
      id: 'installKeyManually',
      commands: [{ text: 'mkdir -p ~/.ssh && nano ~/.ssh/authorized_keys' }],
    },
    {
      id: 'fixKeyPermissions',
      commands: [{ text: 'chmod 700 ~/.ssh && chmod 600 ~/.ssh/authorized_keys' }],
    },
    {
      id: 'convertKey',
      commands: [
        { platform: 'PuTTY', text: 'puttygen key.ppk -O private-openssh-new -o key' },
        { platform: 'PEM', text: 'ssh-keygen -p -f key.pem' },
      ],
    },
  ],
  mosh: [
    { id: 'installMosh', commands: getInstallCommands('mosh') },
    {
      id: 'openMoshPorts',
      commands: [{ platform: 'Ubuntu', text: 'sudo ufw allow 60001:60999/udp' }],
    },
    { id: 'checkLocale', commands: [{ text: 'locale -a | grep -i utf' }] },
    { id: 'chooseMosh' },
  ],
  eternalTerminal: [
    {
      id: 'installEt',
      commands: [
        { platform: 'macOS', text: 'brew install et' },
        { text: 'sudo brew services start et' },
        {
          platform: 'Ubuntu',
          text: 'sudo add-apt-repository ppa:jgmath2000/et',
        },
        { text: 'sudo apt update' },
        { text: 'sudo apt install et' },
        { text: 'sudo systemctl enable --now et' },
      ],
    },
    { id: 'openEtPort', commands: [{ platform: 'Ubuntu', text: 'sudo ufw allow 2022/tcp' }] },
    { id: 'chooseEt' },
  ],
  multiplexers: [
    { id: 'installMultiplexer', commands: getInstallCommands('tmux') },
    {
      id: 'startSession',
      commands: [
        { platform: 'tmux', text: 'tmux new -A -s work' },
        { platform: 'zellij', text: 'zellij attach -c work' },
        { platform: 'herdr', text: 'herdr session attach work' },
      ],
    },
    { id: 'attachSession' },
  ],
  tailscale: [
    {
      id: 'installTailscale',
      commands: [
        {
          platform: 'Linux',
          text: 'curl -fsSL https://tailscale.com/install.sh | sh',
        },
        { text: 'sudo tailscale up' },
      ],
    },
    { id: 'joinTailscale' },
    {
      id: 'useTailscaleAddress',
      commands: [
        { platform: 'Linux, Windows', text: 'tailscale ip -4' },
        { platform: 'macOS', text: '/Applications/Tailscale.app/Contents/MacOS/Tailscale ip -4' },
      ],
    },
    { id: 'useTailscaleSsh', commands: [{ platform: 'Linux', text: 'sudo tailscale set --ssh' }] },
  ],
  tunnel: [
    {
      id: 'createTunnel',
      commands: [
        { text: 'cloudflared tunnel login' },
        { text: 'cloudflared tunnel create home' },
        { text: 'cloudflared tunnel route dns home ssh.example.com' },
      ],
    },
    { id: 'createServiceToken' },
    {
      id: 'runTunnel',
      commands: [{ text: 'cloudflared tunnel run --url ssh://localhost:22 home' }],
    },
    { id: 'enterTunnel' },
  ],
  agents: [
    { id: 'checkNode', commands: [{ text: 'node --version' }] },
    { id: 'pairComputer' },
    { id: 'restartAgents' },
    {
      id: 'checkPairing',
      commands: [{ text: '~/.holdfast/helper status' }, { text: '~/.holdfast/helper send-test' }],
    },
    { id: 'pairByCode', commands: [{ text: '~/.holdfast/helper pair' }] },
  ],
  lostPhone: [
    { id: 'listDevices', commands: [{ text: '~/.holdfast/helper list-devices' }] },
    { id: 'revokeDevice', commands: [{ text: '~/.holdfast/helper revoke-device ID' }] },
    {
      id: 'replaceSecrets',
      commands: [{ text: 'nano ~/.ssh/authorized_keys' }, { text: 'passwd' }],
    },
  ],
  newPhone: [{ id: 'exportBackup' }, { id: 'restoreBackup' }, { id: 'pairAgain' }],
};
