import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import lock from './package-lock.json';

const NATIVE_MARK = /\.podspec$|^expo-module\.config\.json$/;

const isNative = (folder: string) =>
  existsSync(folder) &&
  (readdirSync(folder).some((name) => NATIVE_MARK.test(name)) ||
    ['build.gradle', 'build.gradle.kts'].some((name) => existsSync(`${folder}/android/${name}`)));

// A build links one copy of the native code, and the other copies' JavaScript then calls code that is not theirs.
test('each native module is installed once', () => {
  const folders = Object.keys(lock.packages).filter((folder) => folder !== '');
  const nameOf = (folder: string) => folder.split('node_modules/').pop();
  const native = new Set(folders.filter(isNative).map(nameOf));
  expect([...native]).toEqual(expect.arrayContaining(['expo-constants', 'react-native-maps']));
  const copiesOf = (name) => folders.filter((folder) => nameOf(folder) === name);
  expect([...native].map(copiesOf).filter((copies) => copies.length > 1)).toEqual([]);
});

// The version that Expo suggests overwrites on Android and can crash on iOS, and every pan of the map inserts pins.
test('react-native-maps inserts a child mid-list, as its stand-in in the phone tests does', () => {
  const source = (path: string) => readFileSync(`node_modules/react-native-maps/${path}`, 'utf8');
  const android = source('android/src/main/java/com/rnmaps/maps/MapView.java');
  expect(android).toContain('features.add(index,');
  expect(android).not.toMatch(/features\.set\(/i);
  expect(source('ios/AirMaps/AIRMap.mm')).toContain('MIN((NSUInteger)atIndex, _reactSubviews.count)');
});
