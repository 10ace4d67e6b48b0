export * from './assignments.js';
export * from './auth.js';
export * from './history.js';
export * from './locations.js';
export * from './organizations.js';
