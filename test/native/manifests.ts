import { readdirSync } from 'node:fs';
import path from 'node:path';

export interface PermissionEntry {
  name: string;
  isBlocked: boolean;
}

/** Recursively lists the files whose path matches `pattern`. Does not follow symbolic links. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.join(directory, entry.name);
    if (entry.isDirectory()) return findFiles(entryPath, pattern);
    return pattern.test(entryPath) ? [entryPath] : [];
  });
}

export function parsePermissions(androidManifest: string): PermissionEntry[] {
  return (androidManifest.match(/<uses-permission[^>]*>/g) ?? []).map((element) => ({
    name: /android:name=["']([^"']+)/.exec(element)?.[1] ?? element,
    isBlocked: element.includes('tools:node="remove"'),
  }));
}

export function parseRequestedPermissions(androidManifest: string): string[] {
  return parsePermissions(androidManifest)
    .filter((permission) => !permission.isBlocked)
    .map((permission) => permission.name);
}

/** Returns entries such as "NSPrivacyAccessedAPICategoryUserDefaults CA92.1". */
export function parsePrivacyReasons(privacyManifest: string): string[] {
  return privacyManifest.split('</dict>').flatMap((dictionary) => {
    const category = /NSPrivacyAccessedAPICategory\w+/.exec(dictionary)?.[0];
    const reasons = dictionary.match(/(?<=<string>)\w{4}\.\d(?=<\/string>)/g) ?? [];
    return reasons.map((reason) => `${category} ${reason}`);
  });
}
