// Each of these writes its own file in src/generated/.
import '../host-helper/build';
import '../terminal-page/build';
import './buildFonts';
import './buildTranslations';
import './buildLicenses';
