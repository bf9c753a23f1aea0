import { readFileSync } from 'node:fs';

import { dependencies } from '../../../../package.json';

import { OPEN_SOURCE_PROJECTS } from './openSourceProjects';

function readDeclaredLicenseIds(packageName: string): string[] {
  const { license } = JSON.parse(readFileSync(`node_modules/${packageName}/package.json`, 'utf8'));
  return license.split(' AND ');
}

test('credits exactly the dependencies in package.json', () => {
  const creditedNames = OPEN_SOURCE_PROJECTS.flatMap(({ packageNames }) => packageNames);

  expect(new Set(creditedNames)).toEqual(new Set(Object.keys(dependencies)));
});

test.each(Object.keys(dependencies))('lists the licenses that %s declares', (packageName) => {
  const projects = OPEN_SOURCE_PROJECTS.filter(({ packageNames }) => packageNames.includes(packageName));

  expect(new Set(projects.map(({ licenseId }) => licenseId))).toEqual(
    new Set(readDeclaredLicenseIds(packageName)),
  );
});
