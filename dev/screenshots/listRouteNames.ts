import { readdirSync, readFileSync } from 'node:fs';

const NAVIGATION_DIRECTORY = 'src/navigation';
/** Matches name="Route" on a Stack.Screen, and name: 'Route' in a TabDefinition. */
const ROUTE_NAME_PATTERN = /(?<=\bname(?:="|: '))[A-Z]\w+/g;

/** Reads the navigators' source, because Node cannot import React Native. "Tabs" has no screen of its own. */
export function listRouteNames(): string[] {
  const routeNames = readdirSync(NAVIGATION_DIRECTORY)
    .filter(fileName => /^\w+\.tsx$/.test(fileName))
    .flatMap(
      fileName =>
        readFileSync(`${NAVIGATION_DIRECTORY}/${fileName}`, 'utf8').match(ROUTE_NAME_PATTERN) ?? [],
    );
  return [...new Set(routeNames)].filter(name => name !== 'Tabs').sort();
}
