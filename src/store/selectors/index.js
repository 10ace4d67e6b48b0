export * from './assignmentSelectors';
export * from './breakSelectors';
export * from './recordSelectors';
export * from './routeMapSelectors';
export * from './sessionSelectors';
export * from './stopListSelectors';
export * from './syncSelectors';
export * from './timeSelectors';
