import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE_DIRECTORY = join(__dirname, '..');
const ICON_NAME_PATTERN =
  /(?:\b(?:icon|trailingIcon)(?:="|: ')|<Icon\s+name=")([\w-]+)/g;

function findIconNames() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(path => /(?<!\.test)\.js$/.test(path))
    .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .flatMap(source => [...source.matchAll(ICON_NAME_PATTERN)])
    .map(([, name]) => name);
}

// The font draws an unknown name as a question mark, without an error.
test('every literal icon name exists in the icon font', () => {
  const names = findIconNames();

  expect(names).toContain('arrow-left');
  expect(names.filter(name => !(name in glyphMap))).toEqual([]);
});
