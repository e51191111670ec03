import { execFileSync } from 'node:child_process';

import { expect, test } from 'vitest';

import appConfig from '../app.config';

const config = appConfig({ projectRoot: process.cwd() });

async function prebuilt(contents) {
  const project = await config.mods.ios.appDelegate({ ...config, modRequest: {}, modResults: { contents } });
  return project.modResults.contents;
}

test('an iPhone excludes the documents from backups at launch, however often the project is generated', async () => {
  const template = ['-xzOf', 'node_modules/expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'];
  const once = await prebuilt(execFileSync('tar', template, { encoding: 'utf8' }));
  const launch = once.split('func ').find((method) => method.includes('didFinishLaunchingWithOptions'));
  expect(launch).toMatch(/\.documentDirectory.*isExcludedFromBackup = true.*return super/s);
  expect(await prebuilt(once)).toBe(once);
});

test('Android makes no backup, and keeps the rules that leave files out of a transfer', () => {
  const [, secureStore] = config.plugins.find(([name]) => name === 'expo-secure-store');
  expect([config.android.allowBackup, secureStore.configureAndroidBackup ?? true]).toEqual([false, true]);
});
