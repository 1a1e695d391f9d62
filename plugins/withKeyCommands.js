const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const {
  CodeGenerator,
  withAppDelegate,
  withDangerousMod,
  withMainActivity,
} = require('expo/config-plugins');

const HEADER_IMPORT = '#import <HardwareShortcuts.h>';

/** Without the priority, a focused text field keeps the arrow keys for its own caret. */
const APP_DELEGATE_MEMBERS = `  override var keyCommands: [UIKeyCommand]? {
    let commands = HardwareShortcuts.sharedInstance().keyCommands() as? [UIKeyCommand]
    commands?.forEach { $0.wantsPriorityOverSystemBehavior = true }
    return commands
  }

  @objc func handleKeyCommand(_ keyCommand: UIKeyCommand) {
    HardwareShortcuts.sharedInstance().handleKeyCommand(keyCommand)
  }`;

/** The library suggests onKeyDown, which gets only the keys that the focused view has left. */
const MAIN_ACTIVITY_MEMBERS = `  override fun dispatchKeyEvent(event: android.view.KeyEvent): Boolean {
    val module = com.expensify.reactnativekeycommand.KeyCommandModule.getInstance()
    val isCommand =
      event.action == android.view.KeyEvent.ACTION_DOWN &&
        module?.onKeyDownEvent(event.keyCode, event) == true
    return isCommand || super.dispatchKeyEvent(event)
  }`;

/** Inserts `code` after the first line that matches `anchor`, replacing an earlier insertion. */
function insertCode(source, anchor, code) {
  return CodeGenerator.mergeContents({
    src: source,
    newSrc: code,
    tag: 'key-commands',
    anchor,
    offset: 1,
    comment: '//',
  }).contents;
}

function addHeaderImport(config) {
  const { platformProjectRoot, projectName } = config.modRequest;
  const filePath = path.join(platformProjectRoot, projectName, `${projectName}-Bridging-Header.h`);
  writeFileSync(filePath, insertCode(readFileSync(filePath, 'utf8'), /^/, HEADER_IMPORT));
  return config;
}

function createMemberInserter(classPattern, members) {
  return (config) => {
    config.modResults.contents = insertCode(config.modResults.contents, classPattern, members);
    return config;
  };
}

/** Forwards hardware key presses to react-native-key-command, as changed by its file in patches/. */
module.exports = function withKeyCommands(config) {
  withDangerousMod(config, ['ios', addHeaderImport]);
  withAppDelegate(config, createMemberInserter(/class AppDelegate\b.*\{/, APP_DELEGATE_MEMBERS));
  return withMainActivity(
    config,
    createMemberInserter(/class MainActivity\b.*\{/, MAIN_ACTIVITY_MEMBERS),
  );
};
