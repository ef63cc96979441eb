/** Fails if a bundle from `npm run export:native` holds development code, and prints its size. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SOURCE =
  /^\/?(dev|test|e2e|bench|scripts|node_modules\/thaw-dev)\/|^\/?src\/.*__tests__\//;

function checkBundle(platform: string): void {
  const directory = path.join('dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((fileName) => fileName.endsWith('.hbc'));
  if (!bundleName) throw new Error(`No Hermes bundle in ${directory}`);

  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  // Without this, a change in how Metro writes paths would make the next check pass vacuously.
  if (!sources.some((source) => /^\/?src\/app\/App\.tsx$/.test(source))) {
    throw new Error(`The source map of ${bundlePath} does not list src/app/App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} holds development code: ${developmentSources.join(', ')}`);
  }

  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode, no development code`);
}

checkBundle('ios');
checkBundle('android');
