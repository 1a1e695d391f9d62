import type { DemoHostDefinition } from './demo.types';

export const STUDIO: DemoHostDefinition = {
  id: '57d10000-0000-4000-8000-000000000001',
  name: 'Studio',
  protocol: 'ssh',
  setupScripts: [
    'createApiRepository.sh',
    'changeApiRepository.sh',
    'createWebProject.sh',
    'attachDemoDevice.sh',
  ],
  sessions: [
    {
      name: 'api',
      directory: 'code/api',
      commands: ['git log --oneline', 'git status -sb', 'git diff --stat HEAD'],
    },
    { name: 'web', directory: 'code/web', commands: ['ls', 'node server.mjs'] },
    { name: 'work', directory: '.', commands: ['cat notes.md', 'ls code'] },
  ],
};

export const BUILD_BOX: DemoHostDefinition = {
  id: 'b01d0000-0000-4000-8000-000000000002',
  name: 'Build box',
  protocol: 'mosh',
  setupScripts: ['createApiRepository.sh'],
  sessions: [
    {
      name: 'api-deploy',
      directory: 'code/api',
      commands: ['git log --oneline', 'git archive -v -o ~/api.tar.gz HEAD'],
    },
    { name: 'release', directory: 'code/api', commands: ['git tag -n', 'git show --stat'] },
  ],
};

export const HOME_LAB: DemoHostDefinition = {
  id: '1ab00000-0000-4000-8000-000000000003',
  name: 'Home lab',
  protocol: 'ssh',
  setupScripts: [],
  sessions: [
    { name: 'backup', directory: '.', commands: ['tar -czvf backup.tar.gz notes.md', 'du -h *'] },
  ],
};
